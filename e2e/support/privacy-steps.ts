import { expect, type Page } from '@playwright/test';

/** Makes the next prompt of the phone's lock succeed. Playwright dismisses every other one. */
export function acceptNextUnlockPrompt(page: Page): void {
  page.once('dialog', (dialog) => void dialog.accept());
}

/** Turns on discreet mode, starting at "Consents and privacy". */
export async function enableDiscreetMode(page: Page): Promise<void> {
  acceptNextUnlockPrompt(page);
  await page.getByRole('switch', { name: 'Discreet mode' }).click();
  await expect(page.getByRole('switch', { name: 'Discreet mode' })).toBeChecked();
}

/** Unlocks the app from its lock screen. */
export async function unlockApp(page: Page): Promise<void> {
  acceptNextUnlockPrompt(page);
  await page.getByRole('button', { name: 'Unlock' }).click();
}

/** Opens the last confirmation of a deletion, starting at "Delete account". */
export async function requestDeletion(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I know this can’t be undone' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
}
