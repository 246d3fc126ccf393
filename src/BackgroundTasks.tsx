import { useJournalSync } from '@/hooks/use-journal-sync';
import { usePushSync } from '@/hooks/use-push-sync';
import { useQueuedRemovalFilter } from '@/hooks/use-queued-removal-filter';
import { useStepTimerAlerts } from '@/hooks/use-step-timer';
import { useWorkAutosave } from '@/hooks/use-work-autosave';
import { useBookmarkDownload } from '@/queries/knowledge/use-bookmarks';
import { useSessionRefresh } from '@/queries/use-session-refresh';
import { useRealtime } from '@/realtime/use-realtime';

/** Runs the hooks that work for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useSessionRefresh();
  useJournalSync();
  useQueuedRemovalFilter();
  useBookmarkDownload();
  useStepTimerAlerts();
  useWorkAutosave();
  usePushSync();
  useRealtime();
  return null;
}
