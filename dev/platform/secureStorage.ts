import type { SecureStorage } from '../../src/platform/storage';

const STORAGE_KEY = 'chalkline.secret';

export const secureStorage: SecureStorage = {
  readSecret: async () => localStorage.getItem(STORAGE_KEY),
  writeSecret: async secret => localStorage.setItem(STORAGE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
