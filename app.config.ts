// The native configuration of the iOS and Android apps. See docs/phone-build.md.
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APP_ID = 'app.porchlight.mobile';

// Expo compiles only this file, so it cannot import src/ui/palettes.ts. A test compares the two.
const PRIMARY_COLOR = { light: '#0B4A47', dark: '#7AD3C8' };
const BACKGROUND_COLOR = { light: '#F5F5F7', dark: '#0E1415' };

// Expo's template and the libraries declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function validateReleaseApiUrl(): void {
  // `expo export` runs in production mode too, but its bundles never reach a phone.
  const isReleaseBuild = process.env.NODE_ENV === 'production' && !process.argv.includes('export');
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (isReleaseBuild && !apiUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${apiUrl}".`,
    );
  }
}

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  validateReleaseApiUrl();
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    ...config,
    name: 'Porchlight',
    slug: 'porchlight',
    scheme: 'porchlight',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR.light,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      // A backup would copy the session token and every note. AsyncStorage opts out by itself on iOS.
      allowBackup: false,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: PRIMARY_COLOR.light,
      },
    },
    extra: { hasIosGoogleMapsKey: Boolean(iosGoogleMapsApiKey) },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 120,
          backgroundColor: BACKGROUND_COLOR.light,
          dark: { image: './assets/images/splash.png', backgroundColor: BACKGROUND_COLOR.dark },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Porchlight reads your location only when you tap “Use my location”, to place a pin or show the visits near you.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: PRIMARY_COLOR.light,
          enableRemoteNotifications: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      ['./plugins/withAndroidMapsKeyCheck.ts', { hasApiKey: Boolean(androidGoogleMapsApiKey) }],
      ['./plugins/withAndroidStorageLimit.ts', { sizeInMegabytes: 256 }],
      ['./plugins/withAndroidAccentColor.ts', PRIMARY_COLOR],
    ],
  };
}
