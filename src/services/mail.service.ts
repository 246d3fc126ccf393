import { Linking } from 'react-native';

import { copyText } from './clipboard.service';
import { showErrorToast } from './error-toast';

/** Opens the mail app with a message to `address`, or copies the address if the phone has none. */
export function composeMail(address: string, subject?: string): void {
  const copyAddress = () => copyText(address, 'No mail app found, so we copied the address.');
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  Linking.openURL(`mailto:${address}${query}`).catch(copyAddress).catch(showErrorToast);
}
