import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { setAdapters, type Adapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { setApiUrl } from '@/services/api-url';
import { unregisterPushAfterSignOut } from '@/services/push.service';
import { watchPendingRevocations } from '@/services/revocation.service';
import { useCrashReportStore } from '@/stores/crash-report.store';
import { restoreDiscreetMode } from '@/stores/discreet-mode.store';
import { watchInviteLinks } from '@/stores/pending-invite.store';
import { restoreSession } from '@/stores/session.store';
import '@/theme/global.css';

import { App } from './App';

function watchConnection(): void {
  // NetInfo's reachability check would contact a third party from every member's phone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
}

/** Starts the app with the server address and adapters of an entry point. */
export function startApp({ apiUrl, adapters }: { apiUrl: string; adapters: Adapters }): void {
  void preventAutoHideAsync();
  setApiUrl(apiUrl);
  setAdapters(adapters);
  watchConnection();
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  useCrashReportStore.subscribe(({ isEnabled }) => adapters.crashReport.setEnabled(isEnabled));
  unregisterPushAfterSignOut();
  watchInviteLinks().catch(reportError);
  watchPendingRevocations();
  // In this order, so that no signed-in screen renders before the lock.
  void restoreDiscreetMode().then(restoreSession);
  registerRootComponent(App);
}
