import { TakeBreakScreen } from '@/screens/break/TakeBreakScreen';
import { DeleteAccountScreen } from '@/screens/privacy/DeleteAccountScreen';
import { DownloadDataScreen } from '@/screens/privacy/DownloadDataScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';

/** The privacy routes of an onboarded member. */
export const privacyRoutes = {
  Privacy: { screen: PrivacyScreen, linking: 'settings/privacy' },
  TakeBreak: { screen: TakeBreakScreen, linking: 'settings/break' },
};

/** The routes of every signed-in account, also during onboarding and while suspended. */
export const accountDataRoutes = {
  DownloadData: { screen: DownloadDataScreen },
  DeleteAccount: { screen: DeleteAccountScreen },
};
