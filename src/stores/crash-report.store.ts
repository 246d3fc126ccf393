import { createAccountStore } from './account-store';

/** Whether the member shares crash reports. It is off until they turn it on, and while nobody is signed in. */
export const useCrashReportStore = createAccountStore({
  name: 'crash-report',
  version: 1,
  initialState: { isEnabled: false },
});

/** Turns crash reports on or off. */
export function setCrashReportsEnabled(isEnabled: boolean): void {
  useCrashReportStore.setState({ isEnabled });
}
