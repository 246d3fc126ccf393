import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { isApiError } from '@/services/api-error';
import { JournalSync } from '@/services/journal-sync';
import { LocalJournal, type JournalStorage } from '@/stores/journal/local-journal';
import { getEditBase, type Entry } from '@/utils/journal/entry';
import {
  buildEntryContent,
  buildJournalEntry,
  FakeJournalServer,
  PROPERTY_TEST_SEED,
} from '@tests/support/journal';
import { signInTestUser } from '@tests/support/session';

const { signal } = new AbortController();

function createMemoryStorage(): JournalStorage {
  const records = new Map<string, string>();
  return {
    loadKey: async () => {},
    read: async (name) => ({
      value: JSON.parse(records.get(name) ?? 'null') ?? undefined,
      isUnreadable: false,
    }),
    write: async (name, value) => void records.set(name, JSON.stringify(value)),
    erase: async () => records.clear(),
  };
}

function listNotes(entries: Entry[]): string[] {
  return entries.map((entry) => entry.note).sort();
}

/** One phone of the signed-in account. */
class Phone {
  private readonly storage = createMemoryStorage();
  journal = new LocalJournal(this.storage);
  sync = new JournalSync(this.journal);

  async restartApp() {
    this.journal = new LocalJournal(this.storage);
    this.sync = new JournalSync(this.journal);
    await this.journal.readState();
  }

  listEntries() {
    return this.journal.store.getState().entries;
  }

  saveNote(entryId: string, note: string) {
    const base = getEditBase(this.journal.store.getState().records.get(entryId));
    return this.journal.saveEntry(entryId, buildEntryContent({ note }), base);
  }

  async pushChanges() {
    for (const id of this.journal.store.getState().records.keys()) {
      await this.sync.pushEntry(id, signal).catch((error: unknown) => {
        if (!isApiError(error) || !error.isTransient) throw error;
      });
    }
  }

  async exchangeChanges() {
    await this.pushChanges();
    await this.sync.pullChanges(signal);
  }
}

/** Returns two phones that hold one synced entry with the note "v1". */
async function createSyncedPhones() {
  const entry = buildJournalEntry({ note: 'v1' });
  const server = new FakeJournalServer([entry]);
  const [first, second] = [new Phone(), new Phone()];
  await Promise.all([first.exchangeChanges(), second.exchangeChanges()]);
  return { server, first, second, entryId: entry.id };
}

async function pushWithDroppedResponses(phone: Phone, server: FakeJournalServer) {
  server.dropsResponses = true;
  await phone.pushChanges();
  server.dropsResponses = false;
}

beforeEach(async () => void (await signInTestUser()));

it('keeps an offline edit through a download', async () => {
  const { server, first, entryId } = await createSyncedPhones();
  await first.saveNote(entryId, 'v2');

  await first.sync.pullChanges(signal);
  await first.pushChanges();

  expect(listNotes(server.listEntries())).toEqual(['v2']);
});

it('keeps the later of two edits as a marked second entry', async () => {
  const { server, first, second, entryId } = await createSyncedPhones();
  await first.saveNote(entryId, 'v2');
  await second.saveNote(entryId, 'v3');
  await second.exchangeChanges();

  await first.exchangeChanges();

  expect(server.listEntries()).toMatchObject([
    { id: entryId, note: 'v3' },
    { note: 'v2', conflictOf: entryId },
  ]);
});

it('removes an entry that another phone deleted', async () => {
  const { server, first, second, entryId } = await createSyncedPhones();
  await first.journal.deleteEntry(entryId);
  await first.exchangeChanges();

  await second.exchangeChanges();

  expect([first, second, server].flatMap((holder) => holder.listEntries())).toEqual([]);
});

it('sends an edit that is made during an upload', async () => {
  const { server, first, entryId } = await createSyncedPhones();
  await first.saveNote(entryId, 'v2');
  const storeRow = server.storeRow.bind(server);
  jest.spyOn(server, 'storeRow').mockImplementationOnce((...row) => {
    storeRow(...row);
    void first.saveNote(entryId, 'v3');
  });

  await first.pushChanges();

  expect(listNotes(server.listEntries())).toEqual(['v3']);
});

it('erases the phone’s copy after a withdrawal on another phone', async () => {
  const { server, first } = await createSyncedPhones();
  server.setConsent(false);

  await expect(first.exchangeChanges()).rejects.toMatchObject({ code: 'consent_required' });

  await first.restartApp();
  expect(first.listEntries()).toEqual([]);
});

it('brings nothing back after the consent was withdrawn and given again', async () => {
  const { server, first, entryId } = await createSyncedPhones();
  await first.saveNote(entryId, 'v2');
  await first.saveNote(randomUUID(), 'unsent');
  server.setConsent(false);
  server.setConsent(true);

  await first.exchangeChanges();

  expect([...server.listEntries(), ...first.listEntries()]).toEqual([]);
});

describe('any history of two phones', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'create',
      'edit',
      'edit',
      'delete',
      'push',
      'pushWithDroppedResponses',
      'pull',
      'restart',
    ),
    phoneIndex: fc.nat(1),
    entryIndex: fc.nat(3),
  });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Runs `steps`, in which every saved note is unique, and then lets both phones catch up. */
  async function runHistory(steps: Step[]) {
    const { server, first, second, entryId } = await createSyncedPhones();
    const entryIdsByNote = new Map([['v1', entryId]]);
    const replacedNotes = new Set<string>();
    const deletedEntries: Entry[] = [];

    for (const [stepIndex, { action, phoneIndex, entryIndex }] of steps.entries()) {
      const phone = [first, second][phoneIndex];
      const entry = phone.listEntries().at(entryIndex % phone.listEntries().length);
      const saveNote = (id: string) => {
        entryIdsByNote.set(`note ${stepIndex}`, id);
        return phone.saveNote(id, `note ${stepIndex}`);
      };
      if (action === 'create') await saveNote(randomUUID());
      if (action === 'push') await phone.pushChanges();
      if (action === 'pushWithDroppedResponses') await pushWithDroppedResponses(phone, server);
      if (action === 'pull') await phone.sync.pullChanges(signal);
      if (action === 'restart') await phone.restartApp();
      if (action === 'edit' && entry) {
        replacedNotes.add(entry.note);
        await saveNote(entry.id);
      }
      if (action === 'delete' && entry) {
        deletedEntries.push(entry);
        await phone.journal.deleteEntry(entry.id);
      }
    }
    for (const phone of [first, second, first]) await phone.exchangeChanges();
    return { first, second, entries: server.listEntries(), entryIdsByNote, replacedNotes, deletedEntries };
  }

  function checkHistories(assertOutcome: (outcome: Awaited<ReturnType<typeof runHistory>>) => void) {
    const histories = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
    return fc.assert(
      fc.asyncProperty(histories, async (steps) => assertOutcome(await runHistory(steps))),
      { seed: PROPERTY_TEST_SEED },
    );
  }

  it('ends with the server’s entries on both phones', () =>
    checkHistories(({ first, second, entries }) => {
      expect(listNotes(first.listEntries())).toEqual(listNotes(entries));
      expect(listNotes(second.listEntries())).toEqual(listNotes(entries));
    }));

  it('duplicates no note', () =>
    checkHistories(({ entries }) => expect([...new Set(listNotes(entries))]).toEqual(listNotes(entries))));

  it('loses no note that the member neither replaced nor deleted', () =>
    checkHistories(({ entries, entryIdsByNote, replacedNotes, deletedEntries }) => {
      const expectedNotes = [...entryIdsByNote]
        .filter(
          ([note, id]) =>
            !replacedNotes.has(note) &&
            !deletedEntries.some((deleted) => deleted.id === id || deleted.note === note),
        )
        .map(([note]) => note);
      expect(listNotes(entries)).toEqual(expect.arrayContaining(expectedNotes));
    }));

  it('restores no deleted entry or its note', () =>
    checkHistories(({ entries, deletedEntries }) => {
      const isDeleted = (entry: Entry) =>
        deletedEntries.some(({ id, note }) => id === entry.id || note === entry.note);
      expect(entries.filter(isDeleted)).toEqual([]);
    }));
});
