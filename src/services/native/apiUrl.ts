// Resolves the server's base URL for a phone build.
import { NativeModules } from 'react-native';

const DEV_SERVER_PORT = 8000;

/** Returns the URL without a trailing slash. */
export function getApiUrl(): string {
  const configuredUrl = (process.env.EXPO_PUBLIC_API_URL ?? '').trim().replace(/\/+$/, '');
  if (__DEV__) {
    return configuredUrl || `http://${getMetroHost()}:${DEV_SERVER_PORT}`;
  }
  if (!configuredUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${configuredUrl}".`,
    );
  }
  return configuredUrl;
}

// Constants.expoConfig.hostUri is set in Expo Go but not in a debug build. The bundle URL is in both.
function getMetroHost(): string {
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}
