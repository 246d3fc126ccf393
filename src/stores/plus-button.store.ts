import { create } from 'zustand';

/** Whether the plus button is hidden because a list is scrolling down. */
export const usePlusButtonStore = create(() => ({ isHidden: false }));

/** Hides or shows the plus button. */
export function setPlusButtonHidden(isHidden: boolean): void {
  usePlusButtonStore.setState({ isHidden });
}
