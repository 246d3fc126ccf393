import { layout } from '@/theme';

const PREFERRED_ACTIVE_WIDTH = 112;

/** Divides `availableWidth` so that the active tab has room for its label and every tab stays a full touch target. */
export function calculateTabWidths(availableWidth: number, tabCount: number) {
  const inactiveCount = tabCount - 1;
  const maxActiveWidth = availableWidth - inactiveCount * layout.touchTarget;
  const activeWidth = Math.max(Math.min(PREFERRED_ACTIVE_WIDTH, maxActiveWidth), availableWidth / tabCount);
  return { activeWidth, inactiveWidth: (availableWidth - activeWidth) / Math.max(inactiveCount, 1) };
}
