import { create } from 'zustand';

/** How many sheets are open, so that the screen behind them can be hidden from screen readers. */
export const useSheetStore = create(() => ({ openCount: 0 }));

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
