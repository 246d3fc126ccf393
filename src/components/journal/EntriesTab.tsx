import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';

import { ChipRow, EmptyState, Notice, SearchField } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Entry } from '@/utils/journal/entry';
import { searchEntries } from '@/utils/journal/search';
import { countTags } from '@/utils/journal/tags';

import { EntryList } from './EntryList';

// Rarer tags are found through the search field.
const FILTER_TAG_COUNT = 30;

function ConflictNotice({ entryId }: { entryId: string }) {
  const navigation = useAppNavigation();
  return (
    <Notice
      tone="accent"
      icon={Copy}
      message="An entry was changed on two phones. We kept what you wrote."
      action={{ label: 'Review', onPress: () => navigation.navigate('EditJournalEntry', { entryId }) }}
    />
  );
}

/** Every entry, with a search field and a tag filter. */
export function EntriesTab({ entries }: { entries: Entry[] }) {
  const [query, setQuery] = useState('');
  const [chosenTag, setChosenTag] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);
  const tagOptions = countTags(entries)
    .slice(0, FILTER_TAG_COUNT)
    .map(({ tag }) => ({ value: tag, label: tag }));
  // The last entry with the chosen tag may have been deleted.
  const tag = tagOptions.some(({ value }) => value === chosenTag) ? chosenTag : null;
  const conflictingEntry = entries.find((entry) => entry.conflictOf);

  const clearFilters = () => {
    setQuery('');
    setChosenTag(null);
  };

  if (entries.length === 0) {
    const message = 'Note how you feel in a few seconds. Over time you’ll see what does you good.';
    return (
      <EntryList
        entries={entries}
        header={null}
        empty={<EmptyState icon={NotebookPen} title="Your first page" message={message} />}
      />
    );
  }
  return (
    <EntryList
      entries={searchEntries(entries, deferredQuery, tag)}
      header={
        <>
          <SearchField
            placeholder="Search your journal"
            value={query}
            onChangeText={setQuery}
            className="mt-1"
          />
          {tagOptions.length > 0 && (
            <ChipRow
              options={[{ value: null, label: 'All tags' }, ...tagOptions]}
              value={tag}
              onChange={setChosenTag}
              className="-mx-4 -my-1"
            />
          )}
          {conflictingEntry && <ConflictNotice entryId={conflictingEntry.id} />}
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title="No entries match"
          message="Try another word or tag."
          secondaryAction={{ label: 'Show all entries', onPress: clearFilters }}
          className="py-6"
        />
      }
    />
  );
}
