import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { formatCalendarDate } from '@/models/visitForm';

import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  addJournalEntry,
  addVisit,
  getButton,
  getStar,
  getVisitCard,
  goBack,
  openVisit,
  showColumn,
} from './support/steps';

function getPastDate(dayCount: number) {
  return formatCalendarDate(subDays(new Date(), dayCount));
}

/** From top to bottom. FlashList recycles its cells, so the document order differs. */
function getCardTexts(column: Locator) {
  return column
    .getByRole('button')
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.textContent),
    );
}

function expectCardOrder(column: Locator, patterns: RegExp[]) {
  const expectedTexts = patterns.map((pattern) => expect.stringMatching(pattern));
  return expect.poll(() => getCardTexts(column)).toEqual(expectedTexts);
}

test('a new account has no visits and the four default labels @tablet', async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByText('Create an account').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ruth');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());

  await getButton(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'No visits yet' })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([
    /Favourites only/,
    'Bible Study',
    'Interested',
    'Pending',
    'Publication',
  ]);
});

test('a new visit is first in Newest and last in Oldest @tablet', async ({ openDevice }) => {
  const name = 'Corner bakery, lady at counter';
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor' });
  await seedVisit(account, { name: 'Mr Tanaka', firstContactAt: getPastDate(4) });
  const page = await openDevice(account);

  await addVisit(page, { name, labelNames: ['Interested'] });
  await goBack(page);

  const newest = await showColumn(page, 'Newest');
  await expectCardOrder(newest, [/bakery.*Interested/, /Marta/, /Tanaka/]);
  const oldest = await showColumn(page, 'Oldest');
  await expectCardOrder(oldest, [/Tanaka/, /Marta/, /bakery.*Interested/]);
});

test('an entry dated today moves its visit to the top of Newest @tablet', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor', firstContactAt: getPastDate(10) });
  await seedVisit(account, { name: 'Mr Tanaka', firstContactAt: getPastDate(1) });
  const page = await openDevice(account);
  await openVisit(page, 'Marta Okafor');

  await addJournalEntry(page, { topics: 'Read Psalm 37 together' });
  await goBack(page);

  const newest = await showColumn(page, 'Newest');
  await expectCardOrder(newest, [/Marta.*Today/, /Tanaka.*Yesterday/]);
});

test('undoing a deletion restores the visit and its star on another device', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor' });
  const [page, otherPage] = await Promise.all([openDevice(account), openDevice(account)]);
  await getStar(page, 'Marta Okafor').click();
  await expect(getStar(otherPage, 'Marta Okafor')).toBeChecked();
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete visit').click();
  await getButton(page, 'Delete').click();
  await expect(getVisitCard(otherPage, 'Marta Okafor')).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(getStar(otherPage, 'Marta Okafor')).toBeChecked();
});
