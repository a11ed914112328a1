import { readFile } from 'node:fs/promises';

import {
  createAccount,
  pushMutation,
  seedFamily,
  seedJournalEntry,
  seedVisit,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { signOut, submitSignIn } from './support/signIn';
import {
  addJournalEntry,
  getButton,
  getTextbox,
  getVisitCard,
  goBack,
  openTab,
  openVisit,
  pressDialogButton,
} from './support/steps';

async function createAccountWithJournal() {
  const account = await createAccount();
  const visitId = await seedVisit(account, { name: 'José Álvarez' });
  await seedJournalEntry(account, { visitId, at: new Date().toISOString(), topics: 'Lesson 4' });
  return { account, visitId };
}

test('Recently deleted restores a visit with its journal', async ({ openDevice }) => {
  const { account, visitId } = await createAccountWithJournal();
  await pushMutation(account, { type: 'visit.delete', recordId: visitId });
  const page = await openDevice(account);

  await openTab(page, 'Settings');
  await getButton(page, 'Recently deleted').click();
  await getButton(page, 'Restore José Álvarez').click();
  await getButton(page, 'Open').click();

  await expect(page.getByText('Lesson 4')).toBeVisible();
});

test('an entry refused for a deleted visit can be sent again', async ({ openDevice }) => {
  const { account, visitId } = await createAccountWithJournal();
  const page = await openDevice(account);
  await openVisit(page, 'José Álvarez');
  await page.context().setOffline(true);
  await addJournalEntry(page, { topics: 'Lesson 5' });
  await pushMutation(account, { type: 'visit.delete', recordId: visitId });
  await page.context().setOffline(false);

  await getButton(page, 'Review').click();
  await getButton(page, 'Restore visit and retry').click();

  const otherPage = await openDevice(account);
  await openVisit(otherPage, 'José Álvarez');
  await expect(otherPage.getByText('Lesson 5')).toBeVisible();
});

test('the spreadsheet export works offline', async ({ openDevice }) => {
  const { account } = await createAccountWithJournal();
  const page = await openDevice(account);
  await expect(getVisitCard(page, 'José Álvarez')).toBeVisible();
  await page.context().setOffline(true);
  const download = page.waitForEvent('download');

  await openTab(page, 'Settings');
  await getButton(page, 'Export my data').click();
  await page.getByRole('button', { name: 'Spreadsheet' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFFName,.*\r\nJosé Álvarez,.*,Lesson 4,/);
});

test('a changed password works at the next sign-in', async ({ openDevice }) => {
  const { account } = await createAccountWithJournal();
  const page = await openDevice(account);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: account.email }).click();
  await getButton(page, 'Change password').click();
  await getTextbox(page, 'Current password').fill(account.password);
  await getTextbox(page, 'New password').fill('a new password');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await goBack(page);
  await signOut(page);
  await submitSignIn(page, { email: account.email, password: 'a new password' });

  await expect(getVisitCard(page, 'José Álvarez')).toBeVisible();
});

test('deleting a member’s account leaves nothing of theirs on the device', async ({
  openDevice,
}) => {
  const { account } = await createAccountWithJournal();
  await seedFamily(await createAccount('Daniel'), [account]);
  const page = await openDevice(account);
  await expect(getVisitCard(page, 'José Álvarez')).toBeVisible();

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: account.email }).click();
  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Password').fill(account.password);
  await getButton(page, 'Delete my account').click();
  await pressDialogButton(page, 'Delete');

  await expect(getTextbox(page, 'Email')).toHaveValue('');
  expect(JSON.stringify(await page.context().storageState())).not.toContain(account.user.id);
});
