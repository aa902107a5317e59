import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [false, null],
  [{ username: 'session', password: 'secret' }, 'secret'],
])('the keychain result %j reads as %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);
  expect(await secureStorage.readSecret()).toBe(expected);
});

test('the secret does not migrate to another device', async () => {
  await secureStorage.writeSecret('secret');
  expect(Keychain.setGenericPassword.mock.calls).toMatchObject([
    ['session', 'secret', { accessible: 'thisDeviceOnly' }],
  ]);
});
