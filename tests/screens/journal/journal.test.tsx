import { inspect } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { getAdapters } from '@/adapters';
import { EditJournalEntryScreen } from '@/screens/journal/EditJournalEntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { NewJournalEntryScreen } from '@/screens/journal/NewJournalEntryScreen';
import { WithdrawJournalScreen } from '@/screens/journal/WithdrawJournalScreen';
import { getAccountJournal } from '@/services/account-journal';
import { STORAGE_FAILURE_MESSAGE } from '@/stores/record-storage';
import { getCalendarDate } from '@/utils/journal/period';
import { buildJournalEntry, FakeJournalServer } from '@tests/support/journal';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { renderScreen, setOnline } from '@tests/support/render';
import { signInTestUser } from '@tests/support/session';
import { pressControl } from '@tests/support/user-actions';

/** Renders `element` on a phone that has already downloaded the journal. */
async function renderWithJournal(element: ReactNode) {
  const user = await signInTestUser();
  await getAccountJournal().sync.pullChanges(new AbortController().signal);
  await renderScreen(element, { user });
}

async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

it.each([
  ['the journal', <JournalScreen key="journal" />],
  ['a new entry', <NewJournalEntryScreen key="new" />],
  ['a link to an entry', <EditJournalEntryScreen key="edit" route={{ params: { entryId: 'entry-1' } }} />],
])('shows the consent page in place of %s', async (_name, element) => {
  new FakeJournalServer().setConsent(false);

  await renderScreen(element);

  expect(await screen.findByText(/isn’t end-to-end encrypted/)).toBeOnTheScreen();
});

it('offers a retry when the first download fails', async () => {
  new FakeJournalServer();
  mockApi.get('/journal/changes', createRefusal(500));

  await renderScreen(<JournalScreen />);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('with entries', () => {
  beforeEach(async () => {
    const date = getCalendarDate();
    new FakeJournalServer([
      buildJournalEntry({ date, mood: 5, note: 'Café by the lake', aromas: ['citrus'] }),
      buildJournalEntry({ date, mood: 2, note: 'Late night', tags: ['tired'], aromas: ['citrus', 'earthy'] }),
    ]);
    await renderWithJournal(<JournalScreen />);
    await screen.findByText('Late night');
  });

  it('searches without regard to case, accents or word order', async () => {
    await enterText('Search your journal', ' LAKE cafe');

    expect(screen.getByText('Café by the lake')).toBeOnTheScreen();
    expect(screen.queryByText('Late night')).not.toBeOnTheScreen();
  });

  it('filters by tag', async () => {
    await pressControl('tab', 'tired');

    expect(screen.getByText('Late night')).toBeOnTheScreen();
    expect(screen.queryByText('Café by the lake')).not.toBeOnTheScreen();
  });

  it.each(['Week', 'Month'])('charts the mean mood of a day in the %s tab', async (tab) => {
    await pressControl('tab', tab);

    expect(screen.getByLabelText(/: mood 3.5 of 5/)).toBeOnTheScreen();
  });

  it('shows the count and mean mood of an aroma', async () => {
    await pressControl('tab', 'Aromas');

    expect(screen.getByLabelText('Citrus: 2 entries, average mood 3.5')).toBeOnTheScreen();
  });
});

describe('the stored draft', () => {
  async function readDraftNote() {
    const { drafts } = await getAccountJournal().journal.readState();
    return drafts.new?.values.note;
  }

  beforeEach(async () => {
    new FakeJournalServer();
    await renderWithJournal(<NewJournalEntryScreen />);
    await pressControl('radio', 'Good');
    await enterText('Note', 'private note');
    await waitFor(async () => expect(await readDraftNote()).toBe('private note'));
  });

  it('stays when Android destroys the activity', async () => {
    await screen.unmountAsync();

    expect(await readDraftNote()).toBe('private note');
  });

  it('is deleted when the member discards it', async () => {
    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');

    await waitFor(async () => expect(await readDraftNote()).toBeUndefined());
  });

  it('is deleted once the entry is saved', async () => {
    await setOnline(false);

    await pressControl('button', 'Save entry');

    await waitFor(async () => expect(await readDraftNote()).toBeUndefined());
  });
});

describe('when storage stays full', () => {
  beforeEach(async () => {
    new FakeJournalServer();
    await renderWithJournal(<NewJournalEntryScreen />);
    await pressControl('radio', 'Good');
    await enterText('Note', 'private note');
    await waitFor(() =>
      expect(getAccountJournal().journal.store.getState().drafts.new?.values.note).toBeTruthy(),
    );
    const error = new Error('database or disk is full');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await pressControl('button', 'Save entry');
  });

  it('shows the failure and keeps the note', async () => {
    expect(await screen.findByText(STORAGE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('private note');
  });

  it('reports the failure without the note', () => {
    const reports = inspect(jest.mocked(getAdapters().crashReport.reportError).mock.calls, { depth: null });

    expect(reports).toContain('disk is full');
    expect(reports).not.toContain('private note');
  });
});

it('keeps both texts when another phone’s edit arrives while the editor is open', async () => {
  const entry = buildJournalEntry({ note: 'v1' });
  const server = new FakeJournalServer([entry]);
  await renderWithJournal(<EditJournalEntryScreen route={{ params: { entryId: entry.id } }} />);
  await enterText('Note', 'v2');
  await setOnline(false);
  server.storeRow(entry.id, { ...entry, version: 2, note: 'v3' });
  await setOnline(true);
  await waitFor(() =>
    expect(getAccountJournal().journal.store.getState().entries).toMatchObject([{ note: 'v3' }]),
  );

  await pressControl('button', 'Save entry');

  await waitFor(() => expect(server.listEntries()).toMatchObject([{ note: 'v3' }, { note: 'v2' }]));
});

it('keeps the entries when the withdrawal fails', async () => {
  new FakeJournalServer([buildJournalEntry()]);
  mockApi.put('/me/consents/{kind}', createRefusal(500, { message: 'Please try again.' }));
  await renderWithJournal(<WithdrawJournalScreen />);
  await screen.findByText('Keep a copy of your 1 entry');

  await pressControl('button', 'Withdraw and delete');
  await pressControl('button', 'Delete journal');

  expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('Keep a copy of your 1 entry')).toBeOnTheScreen();
});
