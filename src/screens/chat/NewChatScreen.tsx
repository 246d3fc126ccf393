import { useMutation } from '@tanstack/react-query';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { Card, EmptyState, ListRow, SearchField, Spinner, UserRow } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useAllBuddies } from '@/queries/chat/use-all-buddies';
import { flattenPages } from '@/queries/paged';
import { usePeopleSearch } from '@/queries/people/use-people';
import { openDirectChat } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { useMe } from '@/stores/session.store';

interface UserListProps {
  renderItem: (info: { item: UserSummary }) => ReactElement;
}

function BuddyList({ renderItem }: UserListProps) {
  const navigation = useAppNavigation();
  const { query, buddies } = useAllBuddies();
  return (
    <PagedList
      query={query}
      items={buddies}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      header={
        <Card className="mb-4 py-1">
          <ListRow
            icon={UsersRound}
            title="New group"
            subtitle="Chat with several buddies"
            onPress={() => navigation.replace('NewGroup')}
          />
        </Card>
      }
      empty={
        <EmptyState
          icon={UserRoundSearch}
          title="No buddies yet"
          message="Search for a name or handle to write to any member."
        />
      }
    />
  );
}

function SearchResults({ searchTerm, renderItem }: UserListProps & { searchTerm: string }) {
  const me = useMe();
  const query = usePeopleSearch(searchTerm);
  const users = flattenPages(query.data).map(({ user }) => user);
  return (
    <PagedList
      query={query}
      items={users.filter(({ id }) => id !== me.id)}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      empty={
        <EmptyState
          icon={UserRoundSearch}
          title="Nobody found"
          message="Check the spelling, or try their handle."
        />
      }
    />
  );
}

/** Starts a direct chat with a buddy or any member found by search, or leads to a new group. */
export function NewChatScreen() {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const {
    mutate,
    isPending,
    variables: pendingUserId,
  } = useMutation({ mutationFn: (userId: string) => openDirectChat(userId), onError: showErrorToast });

  function openChat(userId: string) {
    mutate(userId, { onSuccess: (chat) => navigation.replace('Chat', { chatId: chat.id }) });
  }

  const renderItem: UserListProps['renderItem'] = ({ item }) => (
    <UserRow
      user={item}
      trailing={isPending && pendingUserId === item.id && <Spinner />}
      onPress={() => openChat(item.id)}
    />
  );

  return (
    <Screen>
      <ScreenHeader title="New chat" />
      <SearchField
        placeholder="Search by name or handle"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-2"
      />
      {searchTerm === '' ? (
        <BuddyList renderItem={renderItem} />
      ) : (
        <SearchResults searchTerm={searchTerm} renderItem={renderItem} />
      )}
    </Screen>
  );
}
