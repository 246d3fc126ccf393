import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from '@/adapters';
import { openAccountStorage } from '@/stores/account-storage';
import { EncryptedStorage } from '@/stores/journal/encrypted-storage';
import { LocalJournal } from '@/stores/journal/local-journal';
import { expireSession, getMe, signOut } from '@/stores/session.store';
import { getEditBase } from '@/utils/journal/entry';
import { buildFormValues } from '@/utils/journal/form';
import { buildEntryContent, buildJournalEntry } from '@tests/support/journal';
import { signInTestUser } from '@tests/support/session';

const ENTRY_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const content = buildEntryContent({ note: 'private note 🌿', tags: ['private tag'] });

const openJournal = () => new LocalJournal(new EncryptedStorage(getMe().id));
const getSecretName = () => `journal.key.${getMe().id}`;

async function readRawStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('');
}

async function createJournalWithEntry() {
  const journal = openJournal();
  await journal.savePosition({ journalId: 'journal-1', cursor: 'cursor-1' });
  await journal.saveEntry(ENTRY_ID, content, getEditBase());
  return journal;
}

beforeEach(async () => void (await signInTestUser()));

it('stores no readable entry or draft', async () => {
  const journal = await createJournalWithEntry();

  await journal.saveDraft('new', {
    entryId: ENTRY_ID,
    createdAt: content.createdAt,
    base: getEditBase(),
    values: buildFormValues(content),
  });

  const rawStorage = await readRawStorage();
  expect(rawStorage).toContain('/journal/drafts');
  expect(rawStorage).not.toMatch(/private |"mood"|2025-01-07/);
});

it('keeps an unsent entry through an expired session', async () => {
  const user = getMe();
  await createJournalWithEntry();

  await expireSession();
  await signInTestUser(user);

  expect((await openJournal().readState()).entries).toEqual([{ ...content, id: ENTRY_ID }]);
});

it.each([
  ['a sign-out', () => signOut()],
  ['an erasure', (journal: LocalJournal) => journal.erase()],
])('leaves neither records nor the key after %s', async (_name, endJournal) => {
  const secretName = getSecretName();

  await endJournal(await createJournalWithEntry());

  expect(await readRawStorage()).not.toContain('/journal/');
  expect(await getAdapters().secretStorage.readSecret(secretName)).toBeNull();
});

it('starts empty when a backup restored the records without their key', async () => {
  await createJournalWithEntry();

  await getAdapters().secretStorage.deleteSecret(getSecretName());

  expect(await openJournal().readState()).toMatchObject({ entries: [], position: undefined });
});

it('drops its cursor when a bucket is corrupt, so that everything is downloaded again', async () => {
  await createJournalWithEntry();

  await openAccountStorage({ accountId: getMe().id, name: 'journal', version: 1 }).write(
    'entries-0',
    'corrupt',
  );

  expect((await openJournal().readState()).position).toEqual({ journalId: 'journal-1' });
});

it('evicts the caches to store an entry when storage is full', async () => {
  const cache = openAccountStorage({ accountId: getMe().id, name: 'queries', version: 1, isCache: true });
  await cache.write('feed', 'posts');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await openJournal().saveEntry(ENTRY_ID, content, getEditBase());

  expect(await cache.readAll()).toEqual([]);
  expect((await openJournal().readState()).entries).toHaveLength(1);
});

describe('5,000 entries with notes of 200 characters', () => {
  beforeEach(async () => {
    const entries = Array.from({ length: 5_000 }, () =>
      buildJournalEntry({
        note: 'a'.repeat(200),
        tags: ['relaxed', 'outdoors'],
        product: 'Balcony lemon',
        aromas: ['citrus'],
      }),
    );
    await openJournal().updateRecords(() => entries.map((synced) => ({ id: synced.id, synced })));
  });

  it('take less than 4 MB', async () => {
    expect((await readRawStorage()).length).toBeLessThan(4_000_000);
  });

  it('load with 66 reads', async () => {
    jest.mocked(AsyncStorage.getItem).mockClear();

    expect((await openJournal().readState()).entries).toHaveLength(5_000);
    expect(AsyncStorage.getItem).toHaveBeenCalledTimes(66);
  });
});
