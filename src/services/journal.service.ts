import type { JournalEntryInput } from '@/dtos';

import { api } from './api';

/** Creates or replaces an entry; a write that is based on an outdated state rejects with 409. */
export function saveJournalEntry(entryId: string, input: JournalEntryInput, signal: AbortSignal) {
  return api.put('/journal/entries/{id}', { path: { id: entryId }, body: input, signal });
}

/** Deletes an entry for every phone of the account. */
export function deleteJournalEntry(entryId: string, signal: AbortSignal) {
  return api.delete('/journal/entries/{id}', { path: { id: entryId }, signal });
}

/** Returns a batch of the changes after `cursor`. */
export function listJournalChanges(cursor: string | undefined, signal: AbortSignal) {
  return api.get('/journal/changes', { query: { cursor }, signal });
}
