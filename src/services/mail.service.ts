import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { showToast } from '@/stores/toast.store';

import { showErrorToast } from './error-toast';

/** Opens the mail app with a message to `address`, or copies the address if the phone has none. */
export function composeMail(address: string, subject?: string): void {
  async function copyAddress() {
    await setStringAsync(address);
    showToast('No mail app found, so we copied the address.');
  }
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  Linking.openURL(`mailto:${address}${query}`).catch(copyAddress).catch(showErrorToast);
}
