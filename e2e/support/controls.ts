import type { FileChooser, Page } from '@playwright/test';

/** The paths or contents of the files that a test picks. */
export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Presses the button whose whole name is `name`. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses "Choose from library" and picks `files`. */
export async function chooseFromLibrary(page: Page, files: ChosenFiles): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}
