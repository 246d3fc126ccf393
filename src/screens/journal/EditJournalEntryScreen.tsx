import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Screen, ScreenHeader } from '@/components/containers';
import { EntryEditor } from '@/components/journal/EntryEditor';
import { JournalGate } from '@/components/journal/JournalGate';
import { EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJournalState } from '@/queries/journal/use-journal';

function StoredEntryEditor({ entryId }: { entryId: string }) {
  const navigation = useAppNavigation();
  const currentEntry = useJournalState((state) => state.entries.find((entry) => entry.id === entryId));
  // The editor keeps the entry that it opened with, so that a deletion on another phone discards no typing.
  const [openedEntry, setOpenedEntry] = useState(currentEntry);
  if (currentEntry && !openedEntry) setOpenedEntry(currentEntry);
  if (openedEntry) return <EntryEditor entry={openedEntry} />;

  return (
    <Screen>
      <ScreenHeader title="Edit entry" />
      <EmptyState
        icon={SearchX}
        title="This entry isn’t here"
        message="It may have been deleted."
        action={{ label: 'Open your journal', onPress: () => navigation.popTo('Journal') }}
      />
    </Screen>
  );
}

/** Edits or deletes a journal entry. */
export function EditJournalEntryScreen({ route }: StaticScreenProps<{ entryId: string }>) {
  const { entryId } = route.params;
  return (
    <JournalGate>
      <StoredEntryEditor key={entryId} entryId={entryId} />
    </JournalGate>
  );
}
