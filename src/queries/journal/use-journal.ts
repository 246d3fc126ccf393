import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useConsent } from '@/queries/consent/use-consents';
import { getAccountJournal } from '@/services/account-journal';
import type { JournalState } from '@/stores/journal/local-journal';

/** The key prefix of the query that downloads changes. */
export const journalPullKey = ['journal', 'pull'];

/** Returns the signed-in account's journal and its synchronisation. */
export function useAccountJournal() {
  const [accountJournal] = useState(getAccountJournal);
  return accountJournal;
}

/** Selects from the phone's copy of the journal. */
export function useJournalState<Selection>(selector: (state: JournalState) => Selection): Selection {
  return useStore(useAccountJournal().journal.store, selector);
}

/** Loads the phone's copy, and downloads changes on mount, foreground and reconnect. Entries never enter the query cache. */
export function useJournalPull() {
  const { journal, sync } = useAccountJournal();
  const isGranted = useConsent('journal').data?.granted;

  return useQuery({
    queryKey: [...journalPullKey, { isGranted }],
    queryFn: async ({ signal }) => {
      const { position } = await journal.readState();
      // A phone that holds a copy asks in any case: only the server's own refusal may erase it.
      if (isGranted || position) await sync.pullChanges(signal);
      return null;
    },
    staleTime: 0,
    gcTime: 0,
  });
}
