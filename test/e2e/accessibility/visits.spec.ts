import { subDays } from 'date-fns/subDays';

import { expectNoSeriousViolations } from '../support/accessibility';
import { createAccount, seedFamily, seedJournalEntry, seedVisit } from '../support/accounts';
import { test } from '../support/fixtures';
import { getButton, getVisitCard, openVisit } from '../support/steps';

async function createAccountWithOverduePlan() {
  const account = await createAccount();
  await seedFamily(account);
  const visit = { phone: '555 0100', notes: 'Use the side door', labelNames: ['Bible Study'] };
  await seedJournalEntry(account, {
    visitId: await seedVisit(account, visit),
    at: subDays(new Date(), 9).toISOString(),
    topics: 'Read Psalm 37',
    publications: ['Bible', 'Invitation'],
    followUpPlan: 'Bring the brochure',
    nextVisitAt: subDays(new Date(), 2).toISOString(),
  });
  return account;
}

test('the Dashboard is accessible @tablet', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithOverduePlan());
  await getVisitCard(page, 'Marta Okafor').waitFor();
  await expectNoSeriousViolations(page);

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Pending' }).click();
  await expectNoSeriousViolations(page);
});

test('Visit Detail and the Reminder Sheet are accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithOverduePlan(), '/?notifications=denied');
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Not at home').click();
  await page.getByRole('button', { name: 'Not at home •' }).waitFor();
  await getButton(page, 'Set reminder').click();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Reminder Tomorrow' }).waitFor();
  await expectNoSeriousViolations(page);
});

test('the Visit Editor and its deletion dialog are accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithOverduePlan());
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Edit').click();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Delete visit').click();
  await expectNoSeriousViolations(page);
});

test('the entry editor is accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithOverduePlan());
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Add entry').click();
  await page.getByRole('button', { name: /^Bible placed/ }).click();
  await page.getByRole('radio', { name: '1 week' }).click();

  await expectNoSeriousViolations(page);
});

test('Follow-ups and its sheet are accessible', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithOverduePlan());
  await page.getByRole('button', { name: '1 follow-up overdue' }).click();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Reschedule Marta Okafor').click();
  await expectNoSeriousViolations(page);
});
