import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL, APP_URL } from './environment';
import type { Member } from './members';
import { recordToasts } from './toasts';

type SignedInMember = Pick<Member, 'token' | 'api'>;

interface Fixtures {
  /** Opens the app at `path` on a phone of its own, signed in as `member`, or signed out for null. */
  openApp: (member: SignedInMember | null, path?: string) => Promise<Page>;
}

/** Builds the localStorage entries that the dev entry holds once `member` has signed in. */
async function buildStorageEntries(member: SignedInMember | null) {
  const apiUrlEntry = { name: 'dev/api-url', value: API_URL };
  if (!member) return [apiUrlEntry];
  return [
    apiUrlEntry,
    { name: 'secret/session.token', value: member.token },
    { name: 'session/me', value: JSON.stringify({ version: 1, value: await member.api.get('/me') }) },
  ];
}

/** Playwright's `test` with the `openApp` fixture. An uncaught or reported error in any page fails the test. */
export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (member, path = '/') => {
      const origins = [{ origin: APP_URL, localStorage: await buildStorageEntries(member) }];
      const context = await browser.newContext({ storageState: { cookies: [], origins } });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      page.on('console', (message) => {
        if (message.text().startsWith('[crash report]')) pageErrors.push(message.text());
      });
      await recordToasts(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'errors in the page').toEqual([]);
  },
});
