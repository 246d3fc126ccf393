import { getAdapters } from './index';

/** Passes an unexpected error to the crash reporter. Use it where background work has no screen to fail on. */
export function reportError(error: unknown): void {
  getAdapters().crashReport.reportError(error);
}
