import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const MAX_EXCERPT_LENGTH = 200;
// React Native has autofill tokens of its own, and a phone's screen reader scrolls without keyboard focus.
const BROWSER_ONLY_RULES = ['autocomplete-valid', 'scrollable-region-focusable'];
// Links are left out: they stand in running text or have a `hitSlop`, which the DOM does not show.
const CONTROL_SELECTOR = ['button', 'tab', 'checkbox', 'radio', 'switch']
  .map((role) => `[role=${role}]:visible`)
  .join();

/** Describes each serious or critical axe violation on the page. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode opens no second tab per run, and differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => {
      const markup = node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, MAX_EXCERPT_LENGTH);
      return `${id}: ${markup} ${node.failureSummary}`;
    });
}

/** Describes each visible control that is narrower or lower than MIN_TARGET_SIZE. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth}×${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** Describes each text that crosses the viewport's right edge outside a horizontal scroll view. */
export function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.locator('[dir=auto]:visible').evaluateAll((texts) => {
    function isInHorizontalScrollView(element: Element | null): boolean {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement)
      );
    }

    return texts
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < innerWidth && Math.floor(right) > innerWidth && !isInHorizontalScrollView(text);
      })
      .map((text) => `horizontal-overflow: "${text.textContent}" at width ${innerWidth}`);
  });
}
