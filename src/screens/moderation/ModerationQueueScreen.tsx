import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { CaseCard } from '@/components/moderation/CaseCard';
import { ChipRow, EmptyState, SearchField, type ChipOption } from '@/components/ui';
import type { CaseStatus } from '@/dtos';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useCases } from '@/queries/moderation/use-cases';

const statusOptions: ChipOption<CaseStatus>[] = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

const emptyStates = {
  open: {
    icon: ShieldCheck,
    title: 'All clear',
    message: 'New reports show up here, the urgent ones first.',
  },
  closed: { icon: Archive, title: 'No closed cases yet', message: 'A case moves here once it’s decided.' },
  search: { icon: SearchX, title: 'No matching case', message: 'Try a handle or a few words of the text.' },
};

/** The moderators' queue of reported content. */
export function ModerationQueueScreen() {
  const [status, setStatus] = useState<CaseStatus>('open');
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const query = useCases({ status, query: searchTerm });

  return (
    <Screen>
      <ScreenHeader title="Moderation queue" />
      <View className="px-4">
        <SearchField placeholder="Search text or handle" value={searchText} onChangeText={setSearchText} />
      </View>
      <ChipRow options={statusOptions} value={status} onChange={setStatus} className="py-2" />
      <PagedList
        query={query}
        keyboardDismissMode="on-drag"
        empty={<EmptyState {...emptyStates[searchTerm ? 'search' : status]} />}
        renderItem={({ item }) => <CaseCard summary={item} />}
      />
    </Screen>
  );
}
