// Accounts, user actions and locators for the family specs.
import { expect, type Page } from '@playwright/test';

import { createAccount, seedFamily, seedVisit } from './accounts';
import { getButton, getVisitCard, openTab } from './steps';

/** Ruth owns the family, Daniel is a member, and they share the visit "Marta Okafor". */
export async function seedFamilyOfTwo() {
  const [ruth, daniel] = await Promise.all([createAccount('Ruth'), createAccount('Daniel')]);
  const inviteCode = await seedFamily(ruth, [daniel]);
  await seedVisit(ruth, { name: 'Marta Okafor' });
  return { ruth, daniel, inviteCode };
}

export function getMembersHeading(page: Page, memberCount: number) {
  return page.getByRole('heading', { name: `Members · ${memberCount} of 10` });
}

export function getInviteCode(page: Page) {
  return page.getByText(/^[A-Z2-9]{6}$/);
}

const FIELD_NAMES = { 'Create group': 'Family name', 'Join group': 'Invite code' };

/** From any tab. It does not wait for the server's answer. */
export async function submitFamilyForm(
  page: Page,
  action: keyof typeof FIELD_NAMES,
  text: string,
  { shouldMoveVisits = true } = {},
) {
  await openTab(page, 'Family');
  await getButton(page, action).click();
  await page.getByRole('textbox', { name: FIELD_NAMES[action] }).fill(text);
  if (!shouldMoveVisits) {
    await page.getByRole('radio', { name: 'Keep to myself' }).click();
  }
  await getButton(page, action).click();
}

/** Opens the Dashboard, and checks the number of cards with each name, in the given order. */
export async function expectVisitCounts(page: Page, countsByName: Record<string, number>) {
  await openTab(page, 'Visits');
  for (const [name, count] of Object.entries(countsByName)) {
    await expect(getVisitCard(page, name)).toHaveCount(count);
  }
}
