// Signing in and out through the screens.
import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox, openTab, pressDialogButton } from './steps';

export async function submitSignIn(page: Page, credentials: { email: string; password: string }) {
  await getTextbox(page, 'Email').fill(credentials.email);
  await getTextbox(page, 'Password').fill(credentials.password);
  await getButton(page, 'Sign in').click();
}

/** From any tab to Sign-in. */
export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
}
