// User actions and locators that several specs share. Each action waits for its result.
import { expect, type Locator, type Page } from '@playwright/test';

type TabName = 'Visits' | 'Map' | 'Labels' | 'Family' | 'Settings';

export function getButton(parent: Page | Locator, name: string) {
  return parent.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressDialogButton(page: Page, name: string) {
  await getButton(page.getByRole('alertdialog'), name).click();
}

export async function openTab(page: Page, name: TabName) {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}

/** Returns a Dashboard column. On a phone, it selects that column's segment first. */
export async function showColumn(page: Page, name: 'Newest' | 'Oldest') {
  if (page.viewportSize()!.width < 600) {
    await page.getByRole('radio', { name }).click();
  }
  return page.getByRole('region', { name });
}

/** The Dashboard card of a visit. With two columns, it is the one under Newest. */
export function getVisitCard(page: Page, name: string) {
  const buttons = page.getByRole('region').first().getByRole('button', { name });
  // The follow-ups card can name the visit too.
  return buttons.filter({ hasNotText: /\d follow-ups? / });
}

/** The star of a visit, on its Dashboard card or on Visit Detail. */
export function getStar(page: Page, name: string) {
  return page.getByRole('checkbox', { name: `Favourite: ${name}` }).first();
}

/** From the Dashboard to Visit Detail. */
export async function openVisit(page: Page, name: string) {
  await getVisitCard(page, name).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** From the Dashboard to the new visit's Detail. */
export async function addVisit(
  page: Page,
  { name, address, labelNames = [] }: { name: string; address?: string; labelNames?: string[] },
) {
  await getButton(page, 'Add visit').click();
  await page.getByRole('textbox', { name: 'Name or description' }).fill(name);
  if (address) {
    await page.getByRole('textbox', { name: 'Address' }).fill(address);
  }
  for (const labelName of labelNames) {
    await page.getByRole('checkbox', { name: labelName }).click();
  }
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** From Visit Detail back to Visit Detail. */
export async function addJournalEntry(page: Page, { topics }: { topics: string }) {
  await getButton(page, 'Add entry').first().click();
  await page.getByRole('textbox', { name: 'Topics discussed' }).fill(topics);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}
