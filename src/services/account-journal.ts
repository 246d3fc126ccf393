import { EncryptedStorage } from '@/stores/journal/encrypted-storage';
import { LocalJournal } from '@/stores/journal/local-journal';
import { getMe, subscribeToAccountChange } from '@/stores/session.store';

import { JournalSync } from './journal-sync';

let accountJournal: { journal: LocalJournal; sync: JournalSync } | undefined;

// Decrypted entries must not stay in memory for the next account.
subscribeToAccountChange(() => {
  accountJournal = undefined;
});

/** Returns the signed-in account's journal and its synchronisation. */
export function getAccountJournal() {
  if (!accountJournal) {
    const journal = new LocalJournal(new EncryptedStorage(getMe().id));
    accountJournal = { journal, sync: new JournalSync(journal) };
  }
  return accountJournal;
}
