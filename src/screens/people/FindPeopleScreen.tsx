import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';

import { Screen, ScreenHeader } from '@/components/containers';
import { PeopleList } from '@/components/people/PeopleList';
import { SuggestedPeople } from '@/components/people/SuggestedPeople';
import { EmptyState, IconButton, SearchField } from '@/components/ui';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useShareInviteLink } from '@/queries/invite/use-invite';
import { usePeopleSearch } from '@/queries/people/use-people';

function SearchResults({ searchTerm }: { searchTerm: string }) {
  const query = usePeopleSearch(searchTerm);
  const { shareInviteLink } = useShareInviteLink();

  return (
    <PeopleList
      query={query}
      empty={
        <EmptyState
          icon={UserRoundSearch}
          title="Nobody by that name"
          message="Check the spelling, or invite them if they aren’t here yet."
          secondaryAction={{ label: 'Share invite link', onPress: shareInviteLink }}
        />
      }
    />
  );
}

/** Searches members, and suggests some while the search is empty. */
export function FindPeopleScreen() {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim().replace(/^@/, ''));

  return (
    <Screen>
      <ScreenHeader
        title="Find people"
        actions={
          <IconButton icon={ScanLine} label="Scan a code" onPress={() => navigation.navigate('Scanner')} />
        }
      />
      <SearchField
        placeholder="Search by name or handle"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-2"
      />
      {searchTerm === '' ? <SuggestedPeople /> : <SearchResults searchTerm={searchTerm} />}
    </Screen>
  );
}
