import { NativeModules } from 'react-native';

// Babel replaces this variable with its value at build time.
declare const process: { env: { CHALKLINE_API_URL?: string } };

const DEV_API_PORT = 8000;

/** The dev API runs on the host from which Metro served the bundle. */
function getDevApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const hostname = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${hostname}:${DEV_API_PORT}`;
}

export function getApiUrl(configuredUrl = process.env.CHALKLINE_API_URL): string {
  if (__DEV__ && !configuredUrl) {
    return getDevApiUrl();
  }
  if (!configuredUrl || !(__DEV__ || configuredUrl.startsWith('https://'))) {
    throw new Error(`CHALKLINE_API_URL must be an https:// URL: value=${configuredUrl}`);
  }
  return configuredUrl.replace(/\/$/, '');
}
