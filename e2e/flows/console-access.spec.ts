import { AxeBuilder } from '@axe-core/playwright';

import { createMember, expect } from '../support';
import {
  DIALOG_BUTTON_NAMES,
  expectToast,
  fillFields,
  loadConsolePage,
  openDialog,
  signIn,
  test,
} from '../support/console';
import { createPagePaths } from '../support/console-data';

test('a member cannot sign in to the console', async ({ openConsole }) => {
  const page = await openConsole(null, 'reports');

  await signIn(page, await createMember());

  await expect(page.getByRole('alert')).toContainText('The console is for moderators.');
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('unsaved input survives a navigation and an expired session', async ({ openConsole, moderator }) => {
  const password = 'another long password';
  const page = await openConsole(moderator, 'library/new/article');
  await fillFields(page, { Title: 'Half written', Reason: 'First draft.' });
  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');

  await moderator.api.put('/me/password', { body: { currentPassword: moderator.password, password } });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('dialog', { name: 'Your session has ended' }).getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expectToast(page, 'Saved, not published yet');
  await expect(page.getByRole('heading', { name: 'Half written' })).toBeVisible();
});

test('every page and its dialog pass axe in both color schemes', async ({ openConsole, moderator }) => {
  test.slow();
  const page = await openConsole(null);

  async function checkPage(name: string) {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // The legacy mode opens no second tab per run, and differs only for cross-origin frames.
      const axe = new AxeBuilder({ page }).setLegacyMode();
      const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          `${name}, ${colorScheme}`,
        )
        .toEqual([]);
    }
  }

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await checkPage('sign-in');
  await signIn(page, moderator);
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  for (const [name, path] of Object.entries(await createPagePaths(moderator))) {
    await loadConsolePage(page, path);
    await checkPage(name);

    const buttonName = DIALOG_BUTTON_NAMES[name];
    if (!buttonName) continue;
    await openDialog(page, buttonName);
    await checkPage(`dialog of ${name}`);
  }
});
