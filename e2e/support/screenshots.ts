import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Lists and sheets measure themselves over several frames after a resize, and emit no event when they finish.
const LAYOUT_DELAY_MS = 400;

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

/** Writes `screenshots/<name>-<light|dark>-<width>.png`, and leaves the page in light mode at the last of `viewports`. */
export async function captureScreen(
  page: Page,
  name: string,
  viewports = [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT],
): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}-${viewport.width}.png`),
      });
    }
  }
}
