import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

/** Holds one secret in the device's keychain. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
