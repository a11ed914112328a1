import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import * as api from '@/lib/api/generated/sdk.gen';

import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForResetCode } from './support/mail';
import { submitSignIn } from './support/signIn';
import {
  addVisit,
  getButton,
  getTextbox,
  getVisitCard,
  goBack,
  openTab,
  pressDialogButton,
} from './support/steps';

async function addVisitOffline(page: Page) {
  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
  await page.context().setOffline(true);
  await addVisit(page, { name: 'Mr Tanaka' });
  await goBack(page);
}

async function expectVisitSynced(page: Page) {
  await openTab(page, 'Settings');
  await expect(page.getByText('No changes waiting')).toBeVisible();
  await openTab(page, 'Visits');
  await expect(getVisitCard(page, 'Mr Tanaka')).toBeVisible();
}

test('signing up opens an empty Dashboard', async ({ openDevice }) => {
  const page = await openDevice();

  await page.getByRole('button', { name: 'Create an account' }).click();
  await getTextbox(page, 'Your name').fill('José');
  await getTextbox(page, 'Email').fill(` José.${randomUUID()}@Example.com `);
  await getTextbox(page, 'Password').fill('open the gate');
  await getTextbox(page, 'Password').press('Enter');

  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor' });
  const page = await openDevice();

  await getTextbox(page, 'Email').fill(account.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Code').fill(await waitForResetCode(account.email));
  await getTextbox(page, 'New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();

  await expect(getVisitCard(page, 'Marta Okafor')).toBeVisible();
});

test('a refused token leads to Sign-in with the queue intact', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await addVisitOffline(page);
  await api.signOut({ client: account.client });

  await page.context().setOffline(false);
  await expect(page.getByText('Nothing was lost')).toBeVisible();
  await getTextbox(page, 'Password').fill(account.password);
  await getButton(page, 'Sign in').click();

  await expectVisitSynced(page);
});

test('signing out offline keeps pending changes for the next sign-in', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  await addVisitOffline(page);

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change is waiting to sync');
  await pressDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);
  await submitSignIn(page, account);

  await expectVisitSynced(page);
});
