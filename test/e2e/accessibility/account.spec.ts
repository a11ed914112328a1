import type { Page } from '@playwright/test';

import * as api from '@/lib/api/generated/sdk.gen';

import { expectNoSeriousViolations } from '../support/accessibility';
import { createAccount, pushMutation, seedVisit } from '../support/accounts';
import { getMembersHeading, seedFamilyOfTwo } from '../support/familySteps';
import { expect, test } from '../support/fixtures';
import { getButton, getStar, getTextbox, goBack, openTab } from '../support/steps';

/** Presses a button, and runs axe on the screen, sheet or dialog that it opens. */
async function openAndAudit(page: Page, buttonName: string, headingName = buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('heading', { name: headingName })).toBeVisible();
  await expectNoSeriousViolations(page);
}

test('sign-in, sign-up and password reset are accessible', async ({ openDevice }) => {
  const { email } = await createAccount();
  const page = await openDevice();

  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Sign in').click();
  await expectNoSeriousViolations(page);
  await openAndAudit(page, 'Create an account');
  await goBack(page);
  await openAndAudit(page, 'Forgot password?', 'Reset your password');
  await openAndAudit(page, 'Send code', 'Check your email');
});

test('Settings and its data screens are accessible', async ({ openDevice }) => {
  const account = await createAccount();
  const visitId = await seedVisit(account, { name: 'Marta Okafor' });
  const page = await openDevice(account);
  await expect(getStar(page, 'Marta Okafor')).toBeVisible();
  await page.context().setOffline(true);
  await getStar(page, 'Marta Okafor').click();
  await pushMutation(account, { type: 'visit.delete', recordId: visitId });
  await page.context().setOffline(false);
  await expect(getButton(page, 'Review')).toBeVisible();

  await openTab(page, 'Settings');
  await expectNoSeriousViolations(page);
  for (const screenName of ['Couldn’t sync', 'Recently deleted', 'Privacy']) {
    await openAndAudit(page, screenName);
    await goBack(page);
  }
  await openAndAudit(page, 'Export my data');
});

test('the account screens are accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await openTab(page, 'Settings');

  await openAndAudit(page, 'Ruth', 'Account');
  for (const editorName of ['Change name', 'Change password']) {
    await openAndAudit(page, editorName);
    await getButton(page, 'Close').click();
  }
  await openAndAudit(page, 'Delete account');
});

test('the Labels tab and its editor are accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await openTab(page, 'Labels');
  await expect(getButton(page, 'Edit Interested')).toBeVisible();

  await expectNoSeriousViolations(page);
  await openAndAudit(page, 'Edit Interested', 'Edit label');
  await openAndAudit(page, 'Delete label', 'Delete “Interested”?');
});

test('creating and joining a family are accessible', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);
  await openTab(page, 'Family');

  await openAndAudit(page, 'Create group', 'New group');
  await openAndAudit(page, 'Close', 'One list for the whole family');
  await openAndAudit(page, 'Join group', 'Join a group');
});

test('managing and leaving a family are accessible', async ({ openDevice }) => {
  const { ruth } = await seedFamilyOfTwo();
  const page = await openDevice(ruth);
  await openTab(page, 'Family');
  await expect(getMembersHeading(page, 2)).toBeVisible();

  await expectNoSeriousViolations(page);
  await openAndAudit(page, 'Leave family', 'Before you leave');
  await openAndAudit(page, 'Transfer ownership', 'Make Daniel the owner?');
  await openAndAudit(page, 'Transfer', 'Leave “Bennett family”?');
});

test('the copy choice of a former member is accessible', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  await api.dissolveFamily({ client: ruth.client });
  const page = await openDevice(daniel);

  await openAndAudit(page, 'Discard', 'Discard 1 visit?');
  await openAndAudit(page, 'Cancel', '“Bennett family” was dissolved');
});
