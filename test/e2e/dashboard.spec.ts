import type { Locator } from '@playwright/test';

import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addVisit, goBack, showColumn } from './support/steps';

/** Its visits run from "Visit 10", the oldest, to "Visit 29", the newest. */
async function createAccountWithVisits() {
  const account = await createAccount();
  for (let day = 10; day < 30; day += 1) {
    await seedVisit(account, { name: `Visit ${day}`, firstContactAt: `2026-03-${day}` });
  }
  return account;
}

function expectCardInViewport(column: Locator, name: string) {
  return expect(column.getByRole('button', { name })).toBeInViewport();
}

async function scrollToLastCard(column: Locator, name: string) {
  await column.getByRole('button').first().hover();
  await column.page().mouse.wheel(0, 5_000);
  await expectCardInViewport(column, name);
}

test('the two columns scroll independently', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithVisits());
  await page.setViewportSize({ width: 820, height: 844 });

  await scrollToLastCard(await showColumn(page, 'Newest'), 'Visit 10');

  await expectCardInViewport(await showColumn(page, 'Oldest'), 'Visit 10');
});

test('a segment change starts at the top', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithVisits());
  await scrollToLastCard(await showColumn(page, 'Newest'), 'Visit 10');

  const oldest = await showColumn(page, 'Oldest');

  await expectCardInViewport(oldest, 'Visit 10');
});

test('a filter change starts at the top', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithVisits());
  const newest = await showColumn(page, 'Newest');
  await scrollToLastCard(newest, 'Visit 10');

  await page.getByRole('searchbox').fill('visit');

  await expectCardInViewport(newest, 'Visit 29');
});

test('a visit added from a scrolled list is in view on return', async ({ openDevice }) => {
  const page = await openDevice(await createAccountWithVisits());
  const newest = await showColumn(page, 'Newest');
  await scrollToLastCard(newest, 'Visit 10');

  await addVisit(page, { name: 'Marta Okafor' });
  await goBack(page);

  await expectCardInViewport(newest, 'Marta Okafor');
});

test('a visit from another device is in view at the top of a long list', async ({ openDevice }) => {
  const account = await createAccountWithVisits();
  const newest = await showColumn(await openDevice(account), 'Newest');
  await expectCardInViewport(newest, 'Visit 29');

  await seedVisit(account, { name: 'Marta Okafor' });

  await expectCardInViewport(newest, 'Marta Okafor');
});
