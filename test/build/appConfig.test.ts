// Pins the native configuration that app.config.ts and its plugins produce.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { palettes } from '@/ui/palettes';

import { PROJECT_ROOT, runExpo } from './runExpo';

interface XmlElement {
  $: Record<string, string>;
  _?: string;
}

function introspectConfig(environment?: Record<string, string>) {
  return JSON.parse(
    runExpo(PROJECT_ROOT, ['config', '--type', 'introspect', '--json'], environment),
  );
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function getPermissionNames({ isRemoved }: { isRemoved: boolean }) {
  return (manifest['uses-permission'] as XmlElement[])
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name'])
    .sort();
}

describe('both platforms', () => {
  it('sets the identifiers and the URL scheme', () => {
    expect(config).toMatchObject({
      scheme: 'porchlight',
      ios: { bundleIdentifier: 'app.porchlight.mobile' },
      android: { package: 'app.porchlight.mobile' },
    });
  });

  it("follows the system's appearance", () => {
    expect(config.userInterfaceStyle).toBe('automatic');
  });

  it('references only images that exist', () => {
    const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g));

    expect(imagePaths.size).toBe(5);
    expect([...imagePaths].filter((image) => !existsSync(path.join(PROJECT_ROOT, image)))).toEqual(
      [],
    );
  });

  it('takes the map keys from the environment', () => {
    const { extra, _internal } = introspectConfig({
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    });

    const [application] = _internal.modResults.android.manifest.manifest.application;
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(_internal.modResults.ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(extra.hasIosGoogleMapsKey).toBe(true);
  });
});

describe('Android', () => {
  it('declares only the permissions that the app uses', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the storage, overlay, push and install referrer permissions', () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('disables backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it.each([
    ['light', android.colors],
    ['dark', android.colorsNight],
  ] as const)('takes the splash and accent colours from the %s palette', (colorScheme, colors) => {
    expect(colors.resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: 'splashscreen_background' }, _: palettes[colorScheme].background },
        { $: { name: 'colorAccent' }, _: palettes[colorScheme].primary },
      ]),
    );
  });
});

describe('iOS', () => {
  it('has a usage description for foreground location only', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.includes('UsageDescription'),
    );

    expect(usageDescriptions).toEqual([
      ['NSLocationWhenInUseUsageDescription', expect.stringContaining('Use my location')],
    ]);
  });

  it('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('requires TLS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it('uses Apple Maps without a Google Maps key', () => {
    expect(config.extra.hasIosGoogleMapsKey).toBe(false);
  });
});
