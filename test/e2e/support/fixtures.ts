// Playwright's `test` with `openDevice`. Each browser context stands for one device.
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { DEVICE_KEYS } from '@/lib/storage/keys';

import type { Account } from './accounts';

interface Fixtures {
  /** Opens the app on a new device, signed in to `account` if one is given. */
  openDevice: (account?: Account, path?: string) => Promise<Page>;
}

function createStorageState(account?: Account) {
  const localStorage = [{ name: 'apiUrl', value: process.env.API_URL! }];
  if (account) {
    const value = JSON.stringify({ token: account.token, user: account.user });
    localStorage.push({ name: DEVICE_KEYS.credentials, value });
  }
  return { cookies: [], origins: [{ origin: process.env.PREVIEW_URL!, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (account, path = '/') => {
      const context = await browser.newContext({
        baseURL: process.env.PREVIEW_URL,
        storageState: createStorageState(account),
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
