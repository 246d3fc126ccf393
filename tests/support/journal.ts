import { randomUUID } from 'node:crypto';

import type { JournalEntry, JournalEntryInput } from '@/dtos';
import type { EntryContent } from '@/utils/journal/entry';

import { createNetworkFailure, createRefusal, mockApi } from './mock-api';

/** Makes a failure of a property test reproducible. */
export const PROPERTY_TEST_SEED = 20270104;

/** Builds the content of an entry. */
export function buildEntryContent(overrides: Partial<EntryContent> = {}): EntryContent {
  return {
    date: '2025-01-07',
    mood: 4,
    note: 'A quiet evening',
    tags: [],
    product: '',
    aromas: [],
    createdAt: '2025-01-07T20:00:00.000Z',
    ...overrides,
  };
}

/** Builds an entry as the server returns it. */
export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return { id: randomUUID(), version: 1, ...buildEntryContent(), ...overrides };
}

interface Row {
  /** Absent in a tombstone. */
  entry?: JournalEntry;
  saveIds: string[];
  sequenceNumber: number;
}

/** Answers the journal and consent routes from memory, by the rules that the server's own tests establish. */
export class FakeJournalServer {
  /** While set, a write is applied but its response is dropped. */
  dropsResponses = false;

  private journalId: string | undefined = randomUUID();
  private readonly rows = new Map<string, Row>();
  private lastSequenceNumber = 0;

  constructor(entries: JournalEntry[] = []) {
    entries.forEach((entry) => this.storeRow(entry.id, entry));
    mockApi.get('/me/consents', () => ({
      items: [{ kind: 'journal' as const, granted: this.journalId !== undefined }],
      nextCursor: null,
    }));
    mockApi.put('/me/consents/{kind}', ({ path: { kind }, body: { granted } }) => {
      if (kind === 'journal') this.setConsent(granted);
      return { kind, granted };
    });
    mockApi.get('/journal/changes', ({ query }) => this.listChanges(query?.cursor));
    mockApi.put('/journal/entries/{id}', ({ path, body }) =>
      this.runWrite(() => this.saveEntry(path.id, body)),
    );
    mockApi.delete('/journal/entries/{id}', ({ path }) =>
      this.runWrite(() => void this.storeRow(path.id, undefined)),
    );
  }

  setConsent(isGranted: boolean): void {
    this.journalId = isGranted ? (this.journalId ?? randomUUID()) : undefined;
    if (!isGranted) this.rows.clear();
  }

  listEntries(): JournalEntry[] {
    return [...this.rows.values()].flatMap((row) => row.entry ?? []);
  }

  /** Stores an entry or a tombstone without any check, as another phone's accepted write does. */
  storeRow(id: string, entry: JournalEntry | undefined, saveId: string = randomUUID()): void {
    const saveIds = [...(this.rows.get(id)?.saveIds ?? []), saveId];
    this.rows.set(id, { entry, saveIds, sequenceNumber: ++this.lastSequenceNumber });
  }

  private runWrite<Reply>(write: () => Reply) {
    if (!this.journalId) return createRefusal(403, { code: 'consent_required' });
    const reply = write();
    return this.dropsResponses ? createNetworkFailure() : reply;
  }

  private saveEntry(id: string, { journalId, baseVersion = 0, saveIds = [], ...content }: JournalEntryInput) {
    if (journalId !== this.journalId) return createRefusal(409, { code: 'journal_erased' });
    const row = this.rows.get(id);
    const saveId = saveIds[saveIds.length - 1];
    if (row?.saveIds.includes(saveId)) return row.entry ?? createRefusal(404, { code: 'not_found' });
    if (row && !row.entry) return createRefusal(409, { code: 'entry_deleted' });
    if (row && row.entry?.version !== baseVersion && !saveIds.includes(row.saveIds[row.saveIds.length - 1])) {
      return createRefusal(409, { code: 'entry_changed' });
    }
    const entry = buildJournalEntry({ ...content, id, version: (row?.entry?.version ?? 0) + 1 });
    this.storeRow(id, entry, saveId);
    return entry;
  }

  private listChanges(cursor = '') {
    if (!this.journalId) return createRefusal(403, { code: 'consent_required' });
    const [journalId, sequenceNumber] = cursor.split(':');
    const rows = [...this.rows].filter(
      ([, row]) => journalId !== this.journalId || row.sequenceNumber > Number(sequenceNumber),
    );
    return {
      journalId: this.journalId,
      entries: rows.flatMap(([, row]) => row.entry ?? []),
      deletedIds: rows.filter(([, row]) => !row.entry).map(([id]) => id),
      cursor: `${this.journalId}:${this.lastSequenceNumber}`,
      hasMore: false,
    };
  }
}
