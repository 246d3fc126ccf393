import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { API_URL } from './environment';
import { test as appTest } from './fixtures';
import { createMember, type Member } from './members';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };
export const TABLET_VIEWPORT = { width: 768, height: 1024 };

/** The button that opens a page's dialog, by the page's name in `createPagePaths`. */
export const DIALOG_BUTTON_NAMES: Partial<Record<string, RegExp>> = {
  overview: /^Sign out/,
  case: /^Remove/,
  member: /^Change role/,
  spots: /^New spot/,
  terpenes: /^Edit /,
  cannabinoids: /^Edit /,
  questions: /^Edit /,
  schedule: /^Edit /,
  alerts: /^New alert/,
};

interface Fixtures {
  /** A moderator whom no other test uses. */
  moderator: Member;
  /** Opens the console's build at `path`, as the server serves it, and signs in as `member` unless that is null. */
  openConsole: (member: Member | null, path?: string) => Promise<Page>;
}

/** Fills the fields in `scope`, by their exact labels. */
export async function fillFields(
  scope: Page | Locator,
  valuesByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

/** Submits the sign-in form that is on screen. */
export async function signIn(page: Page, { email, password }: Member): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await page.keyboard.press('Enter');
}

/** Presses the first button called `buttonName`, and waits for its dialog. */
export async function openDialog(page: Page, buttonName: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** Fills the open dialog, with a reason, and submits it. */
export async function submitDialog(page: Page, valuesByLabel: Record<string, string> = {}): Promise<void> {
  const dialog = page.getByRole('dialog');
  await fillFields(dialog, { Reason: 'Checked against the rules.', ...valuesByLabel });
  await dialog.locator('[type=submit]').click();
}

/** Waits for the confirmation of an action. */
export async function expectToast(page: Page, message: string): Promise<void> {
  await expect(page.getByRole('status')).toHaveText(message);
}

/** Loads `path` and waits until its data has arrived. */
export async function loadConsolePage(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** The app's `test` with the console's fixtures. An uncaught error or a policy violation fails the test. */
export const test = appTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  moderator: async ({}, provideFixture) => provideFixture(await createMember({ role: 'moderator' })),

  openConsole: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (member, path = '') => {
      const context = await browser.newContext({
        baseURL: `${API_URL}/console/`,
        viewport: DESKTOP_VIEWPORT,
      });
      contexts.push(context);
      await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
          throw new Error(`content security policy directive ${effectiveDirective} blocked ${blockedURI}`);
        }),
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.goto(path);
      if (member) {
        await signIn(page, member);
        await expect(page.getByRole('navigation', { name: 'Console' })).toBeVisible();
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'errors in the console').toEqual([]);
  },
});
