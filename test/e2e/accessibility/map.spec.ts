import { expectNoSeriousViolations } from '../support/accessibility';
import { createAccount, seedVisit } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { getButton, openTab } from '../support/steps';

test('the map, its sheets and the pin picker have no serious violation', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Flat 1', lat: 51.147, lng: 0.874 });
  await seedVisit(account, { name: 'Flat 2', lat: 51.147, lng: 0.874 });
  const page = await openDevice(account);
  await openTab(page, 'Map');

  await page.getByRole('button', { name: 'and 1 more' }).click();
  await expectNoSeriousViolations(page);

  for (const buttonName of ['1 more visit here', 'Directions']) {
    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectNoSeriousViolations(page);
    await getButton(page.getByRole('dialog'), 'Close').click();
  }

  await getButton(page, 'Open').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Move the pin').click();
  await expect(page.getByRole('dialog', { name: 'Place the pin' })).toBeVisible();
  await expectNoSeriousViolations(page);
});

test('the screens for placing a pin have no serious violation', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { address: '12 Church Street' });
  const page = await openDevice(account, '/?location=denied');

  await openTab(page, 'Map');
  await expect(page.getByRole('heading', { name: 'No pins to show' })).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Add locations').click();
  await expectNoSeriousViolations(page);

  await page.getByRole('button', { name: 'Marta Okafor' }).click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Find address').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectNoSeriousViolations(page);
});
