import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/stores/toast.store';

/** Copies `text` to the clipboard, and then shows `successMessage`. */
export async function copyText(text: string, successMessage: string): Promise<void> {
  await setStringAsync(text);
  showToast(successMessage, { tone: 'success' });
}
