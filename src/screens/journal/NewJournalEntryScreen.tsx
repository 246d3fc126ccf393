import { EntryEditor } from '@/components/journal/EntryEditor';
import { JournalGate } from '@/components/journal/JournalGate';

/** Writes a new journal entry. */
export function NewJournalEntryScreen() {
  return (
    <JournalGate>
      <EntryEditor />
    </JournalGate>
  );
}
