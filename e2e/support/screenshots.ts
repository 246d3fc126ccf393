import path from 'node:path';

import { expect, type Page, type ViewportSize } from '@playwright/test';

import { listAxeViolations, listOverflowingTexts, listSmallTargets } from './accessibility';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Lists and sheets measure themselves over several frames after a resize, and emit no event when they finish.
const LAYOUT_DELAY_MS = 400;
const LARGE_TEXT_SCALE = 1.3;

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForLayout(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.jpg`), quality: 92 });
}

/** Scales every text as a phone's font size setting does, and returns the function that undoes it. */
async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((factor) => {
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * factor}px`;
    const texts = Array.from(document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea'));
    // All sizes are read first, or a nested text would inherit a scaled size and be scaled twice.
    const keyframes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    // An animation overrides the inline styles that React owns without changing them.
    return texts.map((text, index) => text.animate(keyframes[index], { fill: 'forwards' }));
  }, scale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/** Writes `screenshots/<name>-<light|dark>-<width>.jpg`, and leaves the page in light mode at `viewport`. */
export async function captureColorSchemes(page: Page, name: string, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}-${viewport.width}`);
  }
}

/** Captures an app screen on both phones and with large text. An accessibility fault fails the test softly. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await captureColorSchemes(page, name, PHONE_VIEWPORT);
  // Targets are measured here, because a calendar's seven columns cannot be 44 px wide on the small phone.
  const faults = [...(await listAxeViolations(page)), ...(await listSmallTargets(page))];

  await captureColorSchemes(page, name, SMALL_PHONE_VIEWPORT);
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}-large-text-${SMALL_PHONE_VIEWPORT.width}`);
  faults.push(...(await listOverflowingTexts(page)));
  await restoreText();

  await page.setViewportSize(PHONE_VIEWPORT);
  await waitForLayout(page);
  expect.soft(faults, `accessibility faults of "${name}"`).toEqual([]);
}
