import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

// Tests assert "Today", so they run in a time zone where it is about noon and no day ends.
// The sign of an Etc/GMT zone is positive to the west.
const hoursPastNoon = new Date().getUTCHours() - 12;
process.env.TZ = `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;

const DISABLED_FEATURES = [
  // These start a second renderer for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: './test/e2e',
  tsconfig: './test/tsconfig.json',
  globalSetup: './test/e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath,
      // A test's page closes before JIT compilation has repaid its cost.
      args: ['--js-flags=--jitless', `--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', grep: /@tablet/, use: { viewport: { width: 820, height: 1180 } } },
  ],
});
