import type { Locator } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import { createAccount, pushMutation, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, getStar, openTab, openVisit } from './support/steps';

/** Taps `second` as soon as `first` has revealed it, then waits until `second` accepts taps. */
async function doubleTap(first: Locator, second: Locator) {
  const { clock } = first.page();
  await clock.pauseAt(addMinutes(new Date(), 1));
  await first.click();
  await second.click({ force: true });
  await clock.resume();
  await second.click({ trial: true });
}

test('a double tap does not confirm the dialog that it opens', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  const dialog = page.getByRole('alertdialog');
  await openTab(page, 'Settings');

  await doubleTap(getButton(page, 'Sign out'), getButton(dialog, 'Sign out'));

  await expect(dialog).toBeVisible();
});

test('a double tap on Restore does not restore the next visit', async ({ openDevice }) => {
  const account = await createAccount();
  for (const name of ['Mr Tanaka', 'Marta Okafor']) {
    const recordId = await seedVisit(account, { name });
    await pushMutation(account, { type: 'visit.delete', recordId });
  }
  const page = await openDevice(account);
  await openTab(page, 'Settings');
  await getButton(page, 'Recently deleted').click();
  const firstButton = getButton(page, 'Restore Marta Okafor');
  await firstButton.click({ trial: true });

  await doubleTap(firstButton, getButton(page, 'Restore Mr Tanaka'));

  await expect(page.getByRole('button', { name: 'Restore' })).toHaveCount(1);
});

test('a double tap on Save does not star the visit', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor' });
  const page = await openDevice(account);
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Edit').click();

  await doubleTap(getButton(page, 'Save'), getStar(page, 'Marta Okafor'));

  await expect(getStar(page, 'Marta Okafor')).not.toBeChecked();
});
