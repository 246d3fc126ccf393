import { useJournalSync } from '@/hooks/journal/use-journal-sync';
import { useStepTimerAlerts } from '@/hooks/knowledge/use-step-timer';
import { usePushSync } from '@/hooks/notification/use-push-sync';
import { useQueuedRemovalFilter } from '@/hooks/outbox/use-queued-removal-filter';
import { useWorkAutosave } from '@/hooks/writing/use-work-autosave';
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
