import { usePushSync } from '@/hooks/use-push-sync';
import { useSessionRefresh } from '@/queries/use-session-refresh';

/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useSessionRefresh();
  usePushSync();
  return null;
}
