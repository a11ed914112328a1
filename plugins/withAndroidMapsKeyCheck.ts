// Fails an Android prebuild without a Google Maps key, because that app crashes when a map opens.
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

// A dangerous mod runs only in a prebuild, so `expo start` and `expo export` need no key.
const withAndroidMapsKeyCheck: ConfigPlugin<{ hasApiKey: boolean }> = (config, { hasApiKey }) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (!hasApiKey) {
        throw new Error(
          'GOOGLE_MAPS_ANDROID_API_KEY is required for an Android build. ' +
            'Set it, then run `npx expo prebuild --clean`.',
        );
      }
      return modConfig;
    },
  ]);

export default withAndroidMapsKeyCheck;
