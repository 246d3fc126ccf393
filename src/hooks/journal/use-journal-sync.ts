import { useEffect } from 'react';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { journalHandler } from '@/outbox/handlers/journal';
import { useOutbox } from '@/outbox/use-outbox';
import { useAccountJournal, useJournalPull } from '@/queries/journal/use-journal';

function deleteExportFiles(): void {
  getAdapters().fileExport.deleteLeftoverFiles().catch(reportError);
}

/** Keeps the journal in sync whichever screen is open, and finishes what a termination of the app interrupted. */
export function useJournalSync(): void {
  const outbox = useOutbox();
  const { journal } = useAccountJournal();
  const { isFetching } = useJournalPull();

  // A change is stored before its outbox item, so a termination or full storage can leave it without one.
  useEffect(() => {
    if (isFetching) return;
    const queuedPartitions = new Set(outbox.getItems().map((item) => item.partition));
    for (const { id: entryId, pending } of journal.store.getState().records.values()) {
      if (pending && !queuedPartitions.has(journalHandler.getPartition({ entryId }))) {
        outbox.enqueue('journal', { entryId }).catch(reportError);
      }
    }
  }, [isFetching, journal, outbox]);

  useEffect(() => {
    deleteExportFiles();
    return deleteExportFiles;
  }, []);
}
