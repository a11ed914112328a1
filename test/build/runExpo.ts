// Runs the Expo CLI without the developer's own build settings.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const BASE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: '',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  GOOGLE_MAPS_IOS_API_KEY: '',
  NODE_ENV: 'development',
} as const;

/** Returns stdout, or throws an error that contains stderr. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...BASE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
