import { journalPullKey } from '@/queries/journal/use-journal';
import { getAccountJournal } from '@/services/account-journal';
import { isApiError } from '@/services/api-error';

import type { OutboxHandler } from '../types';

/** Sends the unsent change of a journal entry. The payload is only an id, because the outbox is not encrypted. */
export const journalHandler: OutboxHandler<{ entryId: string }> = {
  noun: { singular: 'journal entry', plural: 'journal entries' },
  getPartition: ({ entryId }) => `journal:${entryId}`,
  replacesUnsentItems: true,

  async send({ entryId }, { queryClient, signal }) {
    try {
      await getAccountJournal().sync.pushEntry(entryId, signal);
    } catch (error) {
      if (!isApiError(error, 'consent_required')) throw error;
      // The screens learn of the withdrawal from the pull's refusal.
      void queryClient.invalidateQueries({ queryKey: journalPullKey });
    }
  },

  onDiscard: ({ entryId }) => getAccountJournal().journal.discardChange(entryId),
};
