import { createAccount, seedVisit } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  addVisit,
  getButton,
  getVisitCard,
  goBack,
  openTab,
  pressDialogButton,
} from './support/steps';

test('a new label counts the visit that it is put on', async ({ openDevice }) => {
  const page = await openDevice(await createAccount());
  await openTab(page, 'Labels');
  await getButton(page, 'Add label').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Evenings');
  await page.getByRole('radio', { name: 'Indigo' }).click();
  await getButton(page, 'Save').click();

  await openTab(page, 'Visits');
  await addVisit(page, { name: 'Mr Tanaka', labelNames: ['Evenings'] });
  await goBack(page);

  await openTab(page, 'Labels');
  await expect(getButton(page, 'Evenings 1 visit')).toBeVisible();
});

test('a deleted label leaves its visits and the active filter', async ({ openDevice }) => {
  const account = await createAccount();
  await seedVisit(account, { name: 'Marta Okafor', labelNames: ['Interested'] });
  await seedVisit(account, { name: 'Mr Tanaka' });
  const page = await openDevice(account);
  await openTab(page, 'Labels');
  await getButton(page, 'Interested 1 visit').click();
  await expect(page.getByRole('checkbox', { name: 'Interested' })).toBeChecked();

  await openTab(page, 'Labels');
  await getButton(page, 'Edit Interested').click();
  await getButton(page, 'Delete label').click();
  await expect(page.getByRole('alertdialog')).toContainText('removed from 1 visit');
  await pressDialogButton(page, 'Delete');

  await openTab(page, 'Visits');
  await expect(getVisitCard(page, 'Mr Tanaka')).toBeVisible();
  await expect(getVisitCard(page, 'Marta Okafor')).not.toContainText('Interested');
});
