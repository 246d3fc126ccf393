import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { useOutbox } from '@/outbox/use-outbox';
import { useSetConsent } from '@/queries/consent/use-consents';
import { useAccountJournal, useJournalPull } from '@/queries/journal/use-journal';
import { UserFacingError } from '@/services/api-error';
import { showErrorToast } from '@/services/error-toast';
import { STORAGE_FAILURE_MESSAGE } from '@/stores/record-storage';
import { showToast } from '@/stores/toast.store';
import type { EditBase, EntryContent } from '@/utils/journal/entry';
import { buildExportFile, type ExportFormat } from '@/utils/journal/export';
import { getCalendarDate } from '@/utils/journal/period';

/** Returns the writes of an entry. Each resolves once the phone has stored it, and rejects if storage fails. */
export function useEntryWrites() {
  const outbox = useOutbox();
  const { journal } = useAccountJournal();

  async function queueAfterWrite(entryId: string, write: Promise<void>) {
    await write.catch((error: unknown) => {
      reportError(error);
      throw new UserFacingError(STORAGE_FAILURE_MESSAGE);
    });
    // The change is safe by now: if this fails, useJournalSync queues it later.
    await outbox.enqueue('journal', { entryId }).catch(reportError);
  }

  return {
    saveEntry: (entryId: string, content: EntryContent, base: EditBase) =>
      queueAfterWrite(entryId, journal.saveEntry(entryId, content, base)),
    deleteEntry: (entryId: string) => queueAfterWrite(entryId, journal.deleteEntry(entryId)),
  };
}

/** Hands every entry, unsent ones included, to the share sheet. It works offline too. */
export function useExportJournal() {
  const { journal } = useAccountJournal();
  const { refetch } = useJournalPull();

  return useMutation({
    mutationFn: async (format: ExportFormat) => {
      const { isError } = await refetch({ cancelRefetch: false });
      const { entries } = await journal.readState();
      await getAdapters().fileExport.exportFile(buildExportFile(entries, format, getCalendarDate()));
      if (isError) showToast('We couldn’t sync first, so the file holds what’s on this phone.');
    },
    onError: showErrorToast,
  });
}

/** Withdraws the journal consent, which erases the journal on the server, and then erases it on the phone. */
export function useWithdrawJournalConsent() {
  const outbox = useOutbox();
  const { sync } = useAccountJournal();
  const setConsent = useSetConsent();

  return useMutation({
    mutationFn: async () => {
      await setConsent.mutateAsync({ kind: 'journal', granted: false });
      const items = outbox.getItems().filter((item) => item.kind === 'journal');
      await Promise.all([sync.eraseLocalCopy(), ...items.map((item) => outbox.remove(item.id))]);
    },
  });
}
