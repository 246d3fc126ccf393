import { EditJournalEntryScreen } from '@/screens/journal/EditJournalEntryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { NewJournalEntryScreen } from '@/screens/journal/NewJournalEntryScreen';
import { WithdrawJournalScreen } from '@/screens/journal/WithdrawJournalScreen';

import { modalOptions } from '../screen-options';

/** The routes of the private journal. */
export const journalRoutes = {
  Journal: { screen: JournalScreen, linking: 'journal' },
  NewJournalEntry: { screen: NewJournalEntryScreen, linking: 'journal/new', options: modalOptions },
  EditJournalEntry: {
    screen: EditJournalEntryScreen,
    linking: 'journal/entries/:entryId',
    options: modalOptions,
  },
  WithdrawJournal: { screen: WithdrawJournalScreen, linking: 'journal/withdraw' },
};
