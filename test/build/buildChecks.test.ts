// Tests that a build with a missing setting fails. Runs on a temporary copy of the configuration.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './runExpo';

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-build-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  writeFileSync(path.join(projectDirectory, 'index.ts'), '');
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function runPrebuild(platform: 'android' | 'ios', environment?: Record<string, string>) {
  runExpo(projectDirectory, ['prebuild', '--platform', platform, '--no-install'], environment);
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

it('fails an Android prebuild without a map key', () => {
  expect(() => runPrebuild('android')).toThrow('GOOGLE_MAPS_ANDROID_API_KEY is required');
});

it('completes an Android prebuild with a map key', () => {
  runPrebuild('android', { GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' });

  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain('android-key');
});

it('completes an iOS prebuild without a map key', () => {
  runPrebuild('ios');

  expect(readProjectFile('ios/Porchlight/Info.plist')).not.toContain('GMSApiKey');
});

it.each(['', 'http://api.example.com'])(
  'fails a release bundle with the API URL "%s"',
  (apiUrl) => {
    // Xcode and Gradle run this command.
    const args = ['export:embed', '--platform', 'android', '--dev', 'false'];
    const bundlePath = path.join(projectDirectory, 'index.bundle');

    expect(() =>
      runExpo(projectDirectory, [...args, '--bundle-output', bundlePath], {
        EXPO_PUBLIC_API_URL: apiUrl,
      }),
    ).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
