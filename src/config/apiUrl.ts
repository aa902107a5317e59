import { Platform } from 'react-native';

// Babel replaces this variable with its value at build time.
declare const process: { env: { CHALKLINE_API_URL?: string } };

export function getApiUrl(): string {
  const configuredUrl = process.env.CHALKLINE_API_URL;
  if (__DEV__ && !configuredUrl) {
    // 10.0.2.2 is the Android emulator's address for its host.
    return Platform.OS === 'android' ? 'http://10.0.2.2:8000' : 'http://localhost:8000';
  }
  if (!configuredUrl || !(__DEV__ || configuredUrl.startsWith('https://'))) {
    throw new Error(`CHALKLINE_API_URL must be an https:// URL: value=${configuredUrl}`);
  }
  return configuredUrl.replace(/\/$/, '');
}
