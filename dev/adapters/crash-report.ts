import type { CrashReportAdapter } from '@/adapters/crash-report';

/** Prints every reported error to the console, whatever the member's preference. */
export const consoleCrashReport: CrashReportAdapter = {
  setEnabled() {},
  reportError: (error) => console.error('[crash report]', error),
};
