import type { Page } from '@playwright/test';

import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, goBack, openTab, openVisit, showColumn } from './support/steps';

function getMap(page: Page) {
  return page.getByRole('group', { name: 'Map surface' });
}

/** Cancels each navigation to another origin before its request, and records the URL. */
async function recordExternalUrls(page: Page) {
  const { origin } = new URL(page.url());
  await page.route(/^https:/, (route) => route.abort());
  return page.evaluateHandle((appOrigin) => {
    const urls: string[] = [];
    window.navigation.addEventListener('navigate', (event) => {
      if (new URL(event.destination.url).origin !== appOrigin) {
        event.preventDefault();
        urls.push(event.destination.url);
      }
    });
    return urls;
  }, origin);
}

test('a label filter narrows both columns and the map @tablet', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { labelNames: ['Bible Study'], lat: 51.147, lng: 0.874 });
  await seedVisit(account, { name: 'Mr Tanaka', labelNames: ['Pending'], lat: 51.14, lng: 0.86 });
  await seedVisit(account, { name: 'Mrs Whitlock', lat: 51.15, lng: 0.88 });
  const page = await openDevice(account);
  const visitNames = /^(Marta Okafor|Mr Tanaka|Mrs Whitlock)$/;
  await openTab(page, 'Map');
  await expect(getMap(page).getByRole('button')).toHaveCount(3);
  await openTab(page, 'Visits');

  await page.getByRole('checkbox', { name: 'Bible Study' }).click();

  for (const columnName of ['Newest', 'Oldest'] as const) {
    const column = await showColumn(page, columnName);
    await expect(column.getByText(visitNames)).toHaveText(['Marta Okafor']);
  }
  await openTab(page, 'Map');
  await expect(getMap(page).getByRole('button')).toHaveCount(1);
  await expect(getButton(getMap(page), 'Marta Okafor')).toBeVisible();
});

test('Directions opens Google Maps with the coordinates of the visit', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { lat: 51.1465, lng: -0.875 });
  const page = await openDevice(account);
  await openVisit(page, 'Marta Okafor');
  const externalUrls = await recordExternalUrls(page);

  await getButton(page, 'Directions').click();
  await getButton(page, 'Google Maps').click();

  await expect
    .poll(() => externalUrls.jsonValue())
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=51.146500%2C-0.875000&dir_action=navigate',
    ]);
});

test('Directions is disabled for a visit without a location', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);

  await openVisit(page, 'Marta Okafor');

  await expect(getButton(page, 'Directions')).toBeDisabled();
  await expect(getButton(page, 'Add a location')).toBeVisible();
});

test('a pin placed by address reaches the map of another device', async ({ openDevice }) => {
  const account = await createAccount();
  const page = await openDevice(account);
  const otherPage = await openDevice(account);
  await openTab(otherPage, 'Map');

  await getButton(page, 'Add visit').click();
  await page.getByRole('textbox', { name: 'Name or description' }).fill('Mr Tanaka');
  await page.getByRole('textbox', { name: 'Address' }).fill('12 Church Street');
  await getButton(page, 'Find address').click();
  await getButton(page, '12 Church Street, Upper Ashford').click();
  await getButton(page, 'Save').click();

  await expect(getButton(getMap(otherPage), 'Mr Tanaka')).toBeInViewport();
});

test('a visit without a location gets its pin from a tap on the map', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);
  await openTab(page, 'Map');

  await getButton(page, '1 without location').click();
  await page.getByRole('button', { name: 'Marta Okafor' }).click();
  await getMap(page).click({ position: { x: 120, y: 200 } });
  await getButton(page, 'Save').click();
  await goBack(page);

  await expect(getButton(getMap(page), 'Marta Okafor')).toBeInViewport();
  await expect(getButton(page, '1 without location')).toBeHidden();
});

test('a snackbar leaves the buttons of the callout uncovered', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { lat: 51.147, lng: 0.874 });
  const page = await openDevice(account, '/?location=denied');
  await openTab(page, 'Map');
  await getButton(getMap(page), 'Marta Okafor').click();

  await getButton(page, 'Use my location').click();

  await getButton(page, 'Directions').click({ trial: true });
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
