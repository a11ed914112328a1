import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addJournalEntry, addVisit, getVisitCard, goBack, openVisit } from './support/steps';

// Shorter than the polling interval, so only the event stream can meet it.
const LIVE_UPDATE_TIMEOUT_MS = 5_000;

test('a new visit appears live on the account’s other device @tablet', async ({ openDevice }) => {
  const account = await createAccount();
  const [page, otherPage] = await Promise.all([openDevice(account), openDevice(account)]);
  await expect(otherPage.getByText('No visits yet')).toBeVisible();

  await addVisit(page, { name: 'Marta Okafor' });

  await expect(getVisitCard(otherPage, 'Marta Okafor')).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('offline work reaches the account’s other device on reconnect @tablet', async ({
  openDevice,
}) => {
  const account = await createAccount();
  const [page, otherPage] = await Promise.all([openDevice(account), openDevice(account)]);
  await expect(page.getByText('No visits yet')).toBeVisible();
  await page.context().setOffline(true);
  await addVisit(page, { name: 'Marta Okafor' });
  await addJournalEntry(page, { topics: 'Read Psalm 37 together' });
  await expect(page.getByText('Read Psalm 37 together')).toBeVisible();
  await goBack(page);
  await expect(getVisitCard(page, 'Marta Okafor')).toBeVisible();
  await expect(page.getByText('2 pending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText(/\d+ pending/)).toBeHidden();
  await openVisit(otherPage, 'Marta Okafor');
  await expect(otherPage.getByText('Read Psalm 37 together')).toBeVisible();
});
