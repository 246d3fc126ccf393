import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PagedList } from '@/components/containers';
import { CheckMark, EmptyState, SearchField, UserRow } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { getCheckboxProps, type Selection } from '@/hooks/use-selection';
import { useAllBuddies } from '@/queries/chat/use-all-buddies';
import { filterUsers } from '@/utils/people/filter-users';

interface BuddyPickerProps {
  selection: Selection<UserSummary>;
  excludedIds?: string[];
  /** Scrolls above the search field. */
  children?: ReactNode;
}

/** A searchable list of buddies to choose for a group. */
export function BuddyPicker({ selection, excludedIds = [], children }: BuddyPickerProps) {
  const [searchText, setSearchText] = useState('');
  const { query, buddies } = useAllBuddies();

  function renderBuddy(user: UserSummary) {
    const checkboxProps = getCheckboxProps(selection, user);
    return (
      <Pressable {...checkboxProps} className="active:opacity-60">
        <UserRow
          user={user}
          className={checkboxProps.disabled ? 'opacity-40' : ''}
          trailing={<CheckMark checked={checkboxProps['aria-checked']} />}
        />
      </Pressable>
    );
  }

  return (
    <PagedList<UserSummary>
      query={query}
      items={filterUsers(buddies, searchText).filter(({ id }) => !excludedIds.includes(id))}
      renderItem={({ item }) => renderBuddy(item)}
      header={
        <View className="gap-3 pb-4">
          {children}
          <SearchField placeholder="Search buddies" value={searchText} onChangeText={setSearchText} />
        </View>
      }
      empty={
        <EmptyState
          icon={UserRoundSearch}
          title={searchText === '' ? 'No buddies to add' : 'No buddy found'}
          message="Only your buddies can join. Send a buddy request from someone’s profile first."
        />
      }
    />
  );
}
