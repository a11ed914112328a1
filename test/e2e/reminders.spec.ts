import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { createAccount, seedJournalEntry, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, goBack, openVisit } from './support/steps';

const NOON = set(new Date(), { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 });

async function chooseTimeToday(page: Page, time: string) {
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: ', time:' }).click();
  await page.getByLabel('Choose a time').fill(time);
  await getButton(page, 'Done').click();
}

function getNotification(page: Page) {
  return page.getByRole('alert', { name: 'Notification' });
}

test('a reminder set two minutes ahead fires on time and opens its visit', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account, '/?notifications=granted');
  await page.clock.install({ time: NOON });
  await page.reload();
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Set reminder').click();
  await chooseTimeToday(page, '12:02');
  await page.getByRole('textbox', { name: 'Message' }).fill('Ring first');
  await getButton(page, 'Save').click();
  await goBack(page);

  await page.clock.pauseAt(set(NOON, { minutes: 1, seconds: 58 }));
  await expect(getNotification(page)).toBeHidden();
  await page.clock.runFor(3000);
  await expect(getNotification(page)).toContainText('Ring first');

  await page.clock.resume();
  await getNotification(page).click();
  await expect(page.getByRole('heading', { name: 'Marta Okafor' })).toBeVisible();
});

test('a reminder in the past is refused', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Set reminder').click();
  await chooseTimeToday(page, '00:00');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('dialog', { name: 'Set reminder' }).getByRole('alert')).toHaveText(
    'Choose a future time',
  );
});

test('rescheduling a follow-up moves its reminder, also as another device sees it', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedJournalEntry(account, {
    visitId: await seedVisit(account),
    at: subDays(NOON, 7).toISOString(),
    followUpPlan: 'Bring the brochure',
    nextVisitAt: addDays(NOON, 7).toISOString(),
  });
  const page = await openDevice(account);
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Set reminder').click();
  await getButton(page, 'Save').click();
  await goBack(page);

  await page.getByRole('button', { name: '1 follow-up coming up' }).click();
  await getButton(page, 'Reschedule Marta Okafor').click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('button', { name: /Bring the brochure.*Tomorrow, 12:00/ }),
  ).toBeVisible();
  const otherPage = await openDevice(account);
  await openVisit(otherPage, 'Marta Okafor');
  await expect(
    otherPage.getByRole('button', { name: /Reminder Tomorrow, 12:00.*Set on another device/ }),
  ).toBeVisible();
});
