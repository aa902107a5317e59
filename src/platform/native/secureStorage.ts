import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../storage';

const service = 'app.chalkline.session';

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    await Keychain.setGenericPassword('session', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret() {
    await Keychain.resetGenericPassword({ service });
  },
};
