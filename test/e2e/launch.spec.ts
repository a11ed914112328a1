import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

test('a stored session opens the app while the server is unreachable', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await page.route(`${process.env.API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Visits', selected: true })).toBeVisible();
});
