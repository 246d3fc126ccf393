import type { Page } from '@playwright/test';

/** Shows the open scanner a QR code that holds `payload`. */
export async function scanCode(page: Page, payload: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Simulated QR code' });
  await field.fill(payload);
  await field.press('Enter');
}

/** Makes the phone refuse the scanner's camera permission from now on. */
export async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('dev/camera', 'denied'));
}

/** Resolves to the text that the app next hands to the system's share sheet. */
export async function waitForSharedText(page: Page): Promise<string> {
  const dialog = await page.waitForEvent('dialog');
  await dialog.dismiss();
  return dialog.defaultValue();
}
