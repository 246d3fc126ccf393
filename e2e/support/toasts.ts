import { expect, type Page } from '@playwright/test';

const LOG_PREFIX = '[status] ';

/** Makes the page log each toast. On a busy machine, a toast can come and go between two polls of a locator. */
export async function recordToasts(page: Page): Promise<void> {
  await page.addInitScript((prefix) => {
    const loggedTexts = new Set<string | null>();
    new MutationObserver(() => {
      document.querySelectorAll('[role="status"]').forEach(({ textContent }) => {
        if (!loggedTexts.has(textContent)) console.info(prefix + textContent);
        loggedTexts.add(textContent);
      });
    }).observe(document, { subtree: true, childList: true, characterData: true });
  }, LOG_PREFIX);
}

/** Waits until the page has shown a toast with exactly `text`. */
export async function expectToast(page: Page, text: string): Promise<void> {
  const listLogLines = async () => (await page.consoleMessages()).map((message) => message.text());
  await expect.poll(listLogLines).toContain(LOG_PREFIX + text);
}
