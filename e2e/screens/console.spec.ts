import path from 'node:path';

import type { Page } from '@playwright/test';

import { captureColorSchemes, expect, logInDemoMember } from '../support';
import {
  DESKTOP_VIEWPORT,
  DIALOG_BUTTON_NAMES,
  loadConsolePage,
  openDialog,
  submitDialog,
  TABLET_VIEWPORT,
  test,
} from '../support/console';
import { createPagePaths } from '../support/console-data';

async function capturePage(page: Page, name: string) {
  await captureColorSchemes(page, `console-${name}`, TABLET_VIEWPORT);
  await captureColorSchemes(page, `console-${name}`, DESKTOP_VIEWPORT);
}

test('console pages', async ({ openConsole }) => {
  test.slow();
  const moderator = await logInDemoMember('moderator');
  const page = await openConsole(moderator);
  for (const [name, pagePath] of Object.entries(await createPagePaths(moderator))) {
    await loadConsolePage(page, pagePath);
    await capturePage(page, name);

    const buttonName = DIALOG_BUTTON_NAMES[name];
    if (!buttonName) continue;
    await openDialog(page, buttonName);
    await capturePage(page, `${name}-dialog`);
  }
});

test('console states', async ({ openConsole }) => {
  const page = await openConsole(await logInDemoMember('moderator'), 'spots/import');
  await page.getByLabel('CSV file').setInputFiles(path.join(__dirname, '../../server/dev/demo/spots.csv'));
  await expect(page.getByRole('table')).toBeVisible();
  await capturePage(page, 'spot-import-preview');

  await loadConsolePage(page, 'reports?query=nothing+like+this');
  await capturePage(page, 'empty');

  await page.route('**/staff/audit*', () => undefined);
  await page.goto('audit');
  await capturePage(page, 'loading');

  await page.route('**/staff/members*', (route) => route.abort());
  await loadConsolePage(page, 'members');
  await capturePage(page, 'error');

  await page.goto('alerts');
  await page.getByRole('button', { name: 'New alert' }).click();
  await submitDialog(page, { Title: 'Synthetic cannabinoids on CBD flower', Region: 'Berlin' });
  await capturePage(page, 'alert-editor-errors');
  await page.keyboard.press('Escape');
  await capturePage(page, 'discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await capturePage(page, 'sign-in');
});
