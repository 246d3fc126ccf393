import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import {
  getEditBase,
  listEntries,
  type EditBase,
  type Entry,
  type EntryContent,
  type EntryRecord,
} from '@/utils/journal/entry';
import type { EntryDraft } from '@/utils/journal/form';
import { createSerialQueue } from '@/utils/serial-queue';

import type { EncryptedStorage } from './encrypted-storage';

// Entries are stored in buckets, so that opening takes few decryptions and a save rewrites few entries.
const BUCKET_COUNT = 64;
const BUCKET_NAMES = Array.from({ length: BUCKET_COUNT }, (_, index) => `entries-${index}`);
const POSITION_NAME = 'position';
const DRAFTS_NAME = 'drafts';
const MAX_SAVE_ID_COUNT = 100;

export type JournalStorage = Pick<EncryptedStorage, 'loadKey' | 'read' | 'write' | 'erase'>;
type EntryRecords = ReadonlyMap<string, EntryRecord>;

/** How far the phone has read the change feed of which journal. */
interface SyncPosition {
  journalId: string;
  cursor?: string;
}

export interface JournalState {
  records: EntryRecords;
  /** What `records` show, newest first. */
  entries: Entry[];
  drafts: Partial<Record<string, EntryDraft>>;
  /** Absent until the server has confirmed the consent, and after an erasure. */
  position?: SyncPosition;
}

const EMPTY_STATE: JournalState = { records: new Map(), entries: [], drafts: {} };

function getBucketName(entryId: string): string {
  return BUCKET_NAMES[parseInt(entryId.slice(-2), 16) % BUCKET_COUNT];
}

/** The phone's copy of a journal. Its state changes only once a write is stored; a failed write rejects. */
export class LocalJournal {
  readonly store = createStore<JournalState>(() => EMPTY_STATE);

  private readonly storage: JournalStorage;
  private readonly runSerially = createSerialQueue();
  private isLoaded = false;

  constructor(storage: JournalStorage) {
    this.storage = storage;
  }

  /** Resolves with the state once it is loaded and all earlier writes have settled. */
  readState(): Promise<JournalState> {
    return this.runWithState(async (state) => state);
  }

  /** Stores `content` as the unsent change of an entry. */
  saveEntry(id: string, content: EntryContent, { baseVersion, saveIds }: EditBase): Promise<void> {
    const pending = { content, baseVersion, saveIds: [...saveIds, randomUUID()].slice(-MAX_SAVE_ID_COUNT) };
    return this.updateRecords((records) => [{ ...records.get(id), id, pending }]);
  }

  /** Stores the deletion of an entry as its unsent change. */
  deleteEntry(id: string): Promise<void> {
    return this.updateRecords((records) => [
      { ...records.get(id), id, pending: { ...getEditBase(), content: null } },
    ]);
  }

  /** Returns an entry to the server's copy. */
  discardChange(id: string): Promise<void> {
    return this.updateRecords((records) => [{ id, synced: records.get(id)?.synced }]);
  }

  /** Stores the records that `getChanges` returns, in order. One with neither a copy nor a change is removed. */
  updateRecords(getChanges: (records: EntryRecords) => EntryRecord[]): Promise<void> {
    return this.runWithState(async (state) => {
      const changes = getChanges(state.records);
      if (changes.length === 0) return;
      const records = new Map(state.records);
      for (const record of changes) {
        if (record.synced || record.pending) records.set(record.id, record);
        else records.delete(record.id);
      }
      await this.writeBuckets(
        changes.map(({ id }) => getBucketName(id)),
        records,
      );
      this.store.setState({ records, entries: listEntries(records.values()) });
    });
  }

  savePosition(position: SyncPosition): Promise<void> {
    return this.runWithState(async () => {
      await this.storage.write(POSITION_NAME, position);
      this.store.setState({ position });
    });
  }

  /** Stores the draft of the editor `draftKey`; undefined deletes it. */
  saveDraft(draftKey: string, draft: EntryDraft | undefined): Promise<void> {
    return this.runWithState(async (state) => {
      if (!state.position || state.drafts[draftKey] === draft) return;
      const drafts = { ...state.drafts, [draftKey]: draft };
      await this.storage.write(DRAFTS_NAME, drafts);
      this.store.setState({ drafts });
    });
  }

  /** Deletes every entry, unsent change and draft from the phone. */
  erase(): Promise<void> {
    return this.runSerially(async () => {
      this.store.setState(EMPTY_STATE, true);
      await this.storage.erase();
    });
  }

  private runWithState<Result>(task: (state: JournalState) => Promise<Result>): Promise<Result> {
    return this.runSerially(async () => {
      if (!this.isLoaded) await this.loadState();
      return task(this.store.getState());
    });
  }

  private async loadState(): Promise<void> {
    await this.storage.loadKey();
    const [storedPosition, drafts, ...buckets] = await Promise.all([
      this.storage.read<SyncPosition>(POSITION_NAME),
      this.storage.read<JournalState['drafts']>(DRAFTS_NAME),
      ...BUCKET_NAMES.map((name) => this.storage.read<EntryRecord[]>(name)),
    ]);
    const records = new Map(
      buckets.flatMap((bucket) => bucket.value ?? []).map((record) => [record.id, record]),
    );
    let position = storedPosition.value;
    if (position && buckets.some((bucket) => bucket.isUnreadable)) {
      // Without a cursor, the next pull downloads the lost entries again.
      position = { journalId: position.journalId };
      await this.storage.write(POSITION_NAME, position);
    }
    await this.writeBuckets(
      BUCKET_NAMES.filter((_, index) => buckets[index].isUnreadable),
      records,
    );
    this.store.setState({
      records,
      entries: listEntries(records.values()),
      drafts: drafts.value ?? {},
      position,
    });
    this.isLoaded = true;
  }

  private async writeBuckets(bucketNames: string[], records: EntryRecords): Promise<void> {
    const buckets = new Map<string, EntryRecord[]>(bucketNames.map((name) => [name, []]));
    for (const record of records.values()) buckets.get(getBucketName(record.id))?.push(record);
    for (const [name, bucket] of buckets) await this.storage.write(name, bucket);
  }
}
