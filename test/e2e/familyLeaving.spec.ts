import * as api from '@/lib/api/generated/sdk.gen';

import { seedVisit } from './support/accounts';
import {
  expectVisitCounts,
  getMembersHeading,
  seedFamilyOfTwo,
  submitFamilyForm,
} from './support/familySteps';
import { expect, test } from './support/fixtures';
import { getButton, openTab, pressDialogButton } from './support/steps';

test('a member who leaves keeps a copy by default', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await Promise.all([openTab(ruthPage, 'Family'), openTab(danielPage, 'Family')]);

  await getButton(danielPage, 'Leave family').click();
  await pressDialogButton(danielPage, 'Leave');

  await expect(getMembersHeading(ruthPage, 1)).toBeVisible();
  await expect(getButton(danielPage, 'Create group')).toBeVisible();
  await expectVisitCounts(danielPage, { 'Marta Okafor': 1 });
});

test('a member who leaves without a copy leaves the visits to the family', async ({
  openDevice,
}) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await openTab(danielPage, 'Family');

  await getButton(danielPage, 'Leave family').click();
  await danielPage.getByRole('radio', { name: 'Leave without a copy' }).click();
  await pressDialogButton(danielPage, 'Leave');

  await openTab(danielPage, 'Visits');
  await expect(danielPage.getByText('No visits yet')).toBeVisible();
  await expectVisitCounts(ruthPage, { 'Marta Okafor': 1 });
});

test('rejoining with a copy does not double the family’s list', async ({ openDevice }) => {
  const { ruth, daniel, inviteCode } = await seedFamilyOfTwo();
  await api.leaveFamily({ client: daniel.client, body: { shouldCopyVisits: true } });
  await seedVisit(daniel, { name: 'Mr Tanaka' });
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);

  await submitFamilyForm(danielPage, 'Join group', inviteCode);

  await expect(
    danielPage.getByRole('alertdialog', { name: '1 visit was not moved' }),
  ).toBeVisible();
  await expectVisitCounts(ruthPage, { 'Mr Tanaka': 1, 'Marta Okafor': 1 });
});

test('a removed member can copy the visits as they were at the removal', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await openTab(ruthPage, 'Family');
  await getButton(ruthPage, 'Options for Daniel').click();
  await ruthPage.getByRole('button', { name: 'Remove member' }).click();
  await pressDialogButton(ruthPage, 'Remove');
  await expect(danielPage.getByRole('alertdialog', { name: 'You were removed' })).toBeVisible();
  await seedVisit(ruth, { name: 'Mr Tanaka' });

  await pressDialogButton(danielPage, 'Keep a copy');

  await expectVisitCounts(danielPage, { 'Marta Okafor': 1, 'Mr Tanaka': 0 });
});

test('dissolving gives each member their own copy choice', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const ruthPage = await openDevice(ruth);
  await openTab(ruthPage, 'Family');
  await getButton(ruthPage, 'Dissolve family').click();
  await pressDialogButton(ruthPage, 'Dissolve');

  await pressDialogButton(ruthPage, 'Discard');
  await ruthPage.getByRole('switch', { name: 'I don’t need a copy' }).click();
  await pressDialogButton(ruthPage, 'Discard for good');
  const danielPage = await openDevice(daniel);
  await pressDialogButton(danielPage, 'Keep a copy');

  await expectVisitCounts(danielPage, { 'Marta Okafor': 1 });
  await openTab(ruthPage, 'Visits');
  await expect(ruthPage.getByText('No visits yet')).toBeVisible();
});

test('an owner leaves by transferring ownership first', async ({ openDevice }) => {
  const { ruth, daniel } = await seedFamilyOfTwo();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await Promise.all([openTab(ruthPage, 'Family'), openTab(danielPage, 'Family')]);

  await getButton(ruthPage, 'Leave family').click();
  await ruthPage.getByRole('dialog').getByRole('button', { name: 'Transfer ownership' }).click();
  await pressDialogButton(ruthPage, 'Transfer');
  await pressDialogButton(ruthPage, 'Leave');

  await expect(getMembersHeading(danielPage, 1)).toBeVisible();
  await expect(getButton(danielPage, 'Dissolve family')).toBeVisible();
});
