import { create } from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

/** The toast that `ToastHost` shows. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message, replacing the current one. */
export function showToast(message: string, options: Omit<Toast, 'message'> = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

/** Removes the current toast. */
export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
