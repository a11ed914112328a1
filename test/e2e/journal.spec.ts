import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton, openVisit } from './support/steps';

test('an entry’s publications and plan prepare the next visit on another device', async ({
  openDevice,
}) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);
  const otherPage = await openDevice(account);
  await openVisit(otherPage, 'Marta Okafor');

  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Add entry').click();
  await page.getByRole('textbox', { name: 'Add a publication' }).fill('Bible');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Add a publication' }).fill('Invitation');
  await page.getByRole('textbox', { name: 'Follow-up plan' }).fill('Bring the large print');
  await page.getByRole('radio', { name: '1 week' }).click();
  await getButton(page, 'Save').click();

  await expect(otherPage.getByText('Has: Bible, Invitation')).toBeVisible();
  await expect(otherPage.getByRole('button', { name: /Next time/ })).toContainText(
    'Bring the large print',
  );
});

test('an entry takes three taps from the Dashboard', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);

  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Add entry').click();
  await expect(page.getByRole('textbox', { name: 'Topics discussed' })).toBeFocused();
  await page.keyboard.type('Read Psalm 37');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Today.*Read Psalm 37/ })).toBeVisible();
});

test('an unsaved entry survives the app being killed', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account);
  const page = await openDevice(account);
  const topicsField = page.getByRole('textbox', { name: 'Topics discussed' });
  await openVisit(page, 'Marta Okafor');
  await getButton(page, 'Add entry').click();
  await topicsField.fill('Half a sentence');

  await page.reload();
  await getButton(page, 'Continue').click();

  await expect(topicsField).toHaveValue('Half a sentence');
});
