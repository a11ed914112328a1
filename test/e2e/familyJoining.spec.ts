import * as api from '@/lib/api/generated/sdk.gen';

import { createAccount, seedFamily, seedVisit } from './support/accounts';
import {
  expectVisitCounts,
  getInviteCode,
  getMembersHeading,
  submitFamilyForm,
} from './support/familySteps';
import { expect, test } from './support/fixtures';
import { getButton, getVisitCard, openTab, openVisit, pressDialogButton } from './support/steps';

async function createAccountWithVisit(displayName: string, visitName: string) {
  const account = await createAccount(displayName);
  await seedVisit(account, { name: visitName });
  return account;
}

function createRuthAndDaniel() {
  return Promise.all([
    createAccountWithVisit('Ruth', 'Marta Okafor'),
    createAccountWithVisit('Daniel', 'Mr Tanaka'),
  ]);
}

test('creating and joining move both members’ visits by default', async ({ openDevice }) => {
  const [ruth, daniel] = await createRuthAndDaniel();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);

  await submitFamilyForm(ruthPage, 'Create group', 'Bennett family');
  const inviteCode = await getInviteCode(ruthPage).innerText();
  await submitFamilyForm(danielPage, 'Join group', ` ${inviteCode.toLowerCase()} `);

  await expectVisitCounts(ruthPage, { 'Mr Tanaka': 1, 'Marta Okafor': 1 });
  await expectVisitCounts(danielPage, { 'Marta Okafor': 1, 'Mr Tanaka': 1 });
});

test('creating and joining without moving keep both members’ visits private', async ({
  openDevice,
}) => {
  const [ruth, daniel] = await createRuthAndDaniel();
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);

  await submitFamilyForm(ruthPage, 'Create group', 'Bennett family', { shouldMoveVisits: false });
  const inviteCode = await getInviteCode(ruthPage).innerText();
  await submitFamilyForm(danielPage, 'Join group', inviteCode, { shouldMoveVisits: false });

  await expect(getMembersHeading(ruthPage, 2)).toBeVisible();
  await expectVisitCounts(ruthPage, { 'Marta Okafor': 1, 'Mr Tanaka': 0 });
  await expectVisitCounts(danielPage, { 'Mr Tanaka': 1, 'Marta Okafor': 0 });
  await expect(getVisitCard(danielPage, 'Mr Tanaka')).toContainText('Only me');
});

test('Share with family brings a personal visit to another member', async ({ openDevice }) => {
  const [ruth, daniel] = await createRuthAndDaniel();
  const body = { inviteCode: await seedFamily(ruth), shouldMoveVisits: false };
  await api.joinFamily({ client: daniel.client, body });
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await openVisit(danielPage, 'Mr Tanaka');

  await getButton(danielPage, 'Share with family').click();
  await pressDialogButton(danielPage, 'Share');

  await expect(getVisitCard(ruthPage, 'Mr Tanaka')).toBeVisible();
});

test('a regenerated code replaces the old one at once', async ({ openDevice }) => {
  const [ruth, daniel] = await createRuthAndDaniel();
  const oldCode = await seedFamily(ruth);
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);
  await openTab(ruthPage, 'Family');

  await getButton(ruthPage, 'Regenerate code').click();
  await pressDialogButton(ruthPage, 'Regenerate');

  await expect(getInviteCode(ruthPage)).not.toHaveText(oldCode);
  await submitFamilyForm(danielPage, 'Join group', oldCode);
  await expect(danielPage.getByRole('alert')).toHaveText('Code not found');
  await danielPage
    .getByRole('textbox', { name: 'Invite code' })
    .fill(await getInviteCode(ruthPage).innerText());
  await getButton(danielPage, 'Join group').click();
  await expect(getMembersHeading(ruthPage, 2)).toBeVisible();
});

test('a family of ten refuses an eleventh member', async ({ openDevice }) => {
  const [ruth, daniel] = await createRuthAndDaniel();
  const members = await Promise.all(
    Array.from({ length: 9 }, (_, index) => createAccount(`Member ${index}`)),
  );
  const inviteCode = await seedFamily(ruth, members);
  const [ruthPage, danielPage] = await Promise.all([openDevice(ruth), openDevice(daniel)]);

  await submitFamilyForm(danielPage, 'Join group', inviteCode);

  await expect(danielPage.getByRole('alert')).toHaveText('Family is full');
  await openTab(ruthPage, 'Family');
  await expect(getMembersHeading(ruthPage, 10)).toBeVisible();
  await expect(ruthPage.getByText('Daniel')).toBeHidden();
});
