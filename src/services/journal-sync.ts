import type { JournalChanges, JournalEntry } from '@/dtos';
import type { LocalJournal } from '@/stores/journal/local-journal';
import type { EntryRecord } from '@/utils/journal/entry';
import { createSerialQueue } from '@/utils/serial-queue';

import { isApiError } from './api-error';
import { deleteJournalEntry, listJournalChanges, saveJournalEntry } from './journal.service';

type PendingChange = NonNullable<EntryRecord['pending']>;

/** Refusals of an edit that another phone's change has overtaken. The edit is kept as a second entry. */
const CONFLICT_CODES = ['entry_changed', 'entry_deleted'];
/** Refusals of a change whose content the member has since deleted, alone or with the whole journal. */
const OBSOLETE_CODES = ['not_found', 'journal_erased', 'consent_required'];

/** Builds the second entry for a refused edit. Its id is that of the save, so that a repeat makes no third. */
function buildConflictRecord(entryId: string, { content, saveIds }: PendingChange): EntryRecord {
  const id = saveIds[saveIds.length - 1];
  return {
    id,
    pending: { content: content && { ...content, conflictOf: entryId }, baseVersion: 0, saveIds: [id] },
  };
}

/** Exchanges changes with the server, one exchange at a time, so that no late response undoes a newer one. */
export class JournalSync {
  private readonly journal: LocalJournal;
  private readonly runSerially = createSerialQueue();

  constructor(journal: LocalJournal) {
    this.journal = journal;
  }

  /** Downloads what has changed. Without the consent it erases the phone's copy, and rejects with `consent_required`. */
  pullChanges(signal: AbortSignal): Promise<void> {
    return this.runSerially(() => this.downloadChanges(signal));
  }

  /** Uploads the unsent change of an entry, and the second entry that a conflict makes of it. */
  pushEntry(entryId: string, signal: AbortSignal): Promise<void> {
    const isDue = ({ id, pending }: EntryRecord) =>
      pending && (id === entryId || pending.content?.conflictOf === entryId);
    return this.runSerially(async () => {
      for (;;) {
        const { records } = await this.journal.readState();
        const record = [...records.values()].find(isDue);
        if (!record?.pending) return;
        await this.uploadChange(record.id, record.pending, signal);
      }
    });
  }

  /** Erases the phone's copy once the running exchange has finished. */
  eraseLocalCopy(): Promise<void> {
    return this.runSerially(() => this.journal.erase());
  }

  private async downloadChanges(signal: AbortSignal): Promise<void> {
    for (;;) {
      const { position } = await this.journal.readState();
      const changes = await listJournalChanges(position?.cursor, signal).catch(async (error: unknown) => {
        if (isApiError(error, 'consent_required')) await this.journal.erase();
        throw error;
      });
      if (position && position.journalId !== changes.journalId) await this.journal.erase();
      if (changes.cursor !== position?.cursor) await this.applyChanges(changes);
      if (!changes.hasMore) return;
    }
  }

  /** Replaces the server's copies and leaves unsent changes alone: their upload detects a conflict. */
  private async applyChanges({ entries, deletedIds, journalId, cursor }: JournalChanges): Promise<void> {
    await this.journal.updateRecords((records) => [
      ...entries.map((synced) => ({ id: synced.id, synced, pending: records.get(synced.id)?.pending })),
      ...deletedIds.map((id) => ({ id, pending: records.get(id)?.pending })),
    ]);
    await this.journal.savePosition({ journalId, cursor });
  }

  private async uploadChange(id: string, change: PendingChange, signal: AbortSignal): Promise<void> {
    try {
      const synced = await this.sendChange(id, change, signal);
      await this.journal.updateRecords((records) => {
        const pending = records.get(id)?.pending;
        return [{ id, synced, pending: pending === change ? undefined : pending }];
      });
    } catch (error) {
      if (!isApiError(error) || ![...CONFLICT_CODES, ...OBSOLETE_CODES].includes(error.code)) throw error;
      await this.downloadChanges(signal);
      await this.journal.updateRecords((records) => {
        const record = records.get(id);
        // A change that was made during the request replaces the refused one, and is sent next.
        if (record?.pending !== change) return [];
        const secondEntries = CONFLICT_CODES.includes(error.code) ? [buildConflictRecord(id, change)] : [];
        return [...secondEntries.filter((second) => !records.has(second.id)), { id, synced: record.synced }];
      });
    }
  }

  private async sendChange(
    id: string,
    { content, ...base }: PendingChange,
    signal: AbortSignal,
  ): Promise<JournalEntry | undefined> {
    if (!content) {
      await deleteJournalEntry(id, signal);
      return undefined;
    }
    const { position } = await this.journal.readState();
    return saveJournalEntry(id, { ...content, ...base, journalId: position?.journalId }, signal);
  }
}
