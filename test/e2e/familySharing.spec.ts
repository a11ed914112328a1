import { seedFamilyOfTwo } from './support/familySteps';
import { expect, test } from './support/fixtures';
import {
  addJournalEntry,
  addVisit,
  getStar,
  getVisitCard,
  goBack,
  openVisit,
} from './support/steps';

test('a member’s new visit reaches another member within five seconds', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await expect(getVisitCard(danielPage, 'Marta Okafor')).toBeVisible();

  await addVisit(ruthPage, { name: 'Mr Tanaka' });

  await expect(getVisitCard(danielPage, 'Mr Tanaka')).toBeVisible({ timeout: 5_000 });
});

test('a member’s star does not show on another member’s card', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);

  await getStar(ruthPage, 'Marta Okafor').click();

  await expect(getStar(ruthPage, 'Marta Okafor')).toBeChecked();
  // Writes sync in order, so the arrival of this visit proves that the star reached the server.
  await addVisit(ruthPage, { name: 'Mr Tanaka' });
  await expect(getVisitCard(danielPage, 'Mr Tanaka')).toBeVisible();
  await expect(getStar(danielPage, 'Marta Okafor')).not.toBeChecked();
});

test('a visit and an entry saved offline reach another member on reconnect', async ({
  openDevice,
}) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await expect(getVisitCard(ruthPage, 'Marta Okafor')).toBeVisible();
  await ruthPage.context().setOffline(true);
  await addVisit(ruthPage, { name: 'Mr Tanaka' });
  await addJournalEntry(ruthPage, { topics: 'Talked about his garden' });
  await expect(ruthPage.getByText('Talked about his garden')).toBeVisible();
  await goBack(ruthPage);
  await expect(ruthPage.getByText('2 pending')).toBeVisible();

  await ruthPage.context().setOffline(false);

  await expect(ruthPage.getByText(/\d+ pending/)).toBeHidden();
  await openVisit(danielPage, 'Mr Tanaka');
  await expect(danielPage.getByText('Talked about his garden')).toBeVisible();
});
