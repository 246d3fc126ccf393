import { create } from 'zustand';

const TOAST_DURATION_MS = 5000;

let hideTimeoutId: number | undefined;

/** The confirmation that is on screen. */
export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

/** Confirms a finished action, replacing the previous confirmation. */
export function showToast(message: string): void {
  window.clearTimeout(hideTimeoutId);
  useToastStore.setState({ message });
  hideTimeoutId = window.setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
