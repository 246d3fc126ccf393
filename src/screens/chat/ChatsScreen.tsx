import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { ChatRow } from '@/components/chat/ChatRow';
import { ChatsEmptyState } from '@/components/chat/ChatsEmptyState';
import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { Card, ChipRow, IconButton, ListRow, SearchField, type ChipOption } from '@/components/ui';
import type { ChatFilter } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useChatCounts, useChatList } from '@/queries/chat/use-chats';
import { pluralise } from '@/utils/format';

/** The Chats tab: search, filters, message requests and the chats. */
export function ChatsScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDebouncedValue(searchText.trim());
  const query = useChatList(filter, searchTerm);
  const { unreadCount, requestCount } = useChatCounts();

  const filters: ChipOption<ChatFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: unreadCount > 0 ? `Unread · ${unreadCount}` : 'Unread' },
    { value: 'groups', label: 'Groups' },
    { value: 'tags', label: 'Tags' },
  ];
  const requestsRow = requestCount > 0 && filter === 'all' && searchTerm === '' && (
    <Card className="mb-2 py-0">
      <ListRow
        icon={Inbox}
        title={pluralise(requestCount, 'message request')}
        onPress={() => navigation.navigate('ChatRequests')}
      />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title="Chats"
        actions={
          <IconButton icon={SquarePen} label="New chat" onPress={() => navigation.navigate('NewChat')} />
        }
      />
      <SearchField
        placeholder="Search chats"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4"
      />
      <ChipRow options={filters} value={filter} onChange={setFilter} className="pb-1 pt-2.5" />
      <PagedList
        key={filter}
        query={query}
        gap={2}
        header={requestsRow}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <ChatRow chat={item} />}
        empty={<ChatsEmptyState reason={searchTerm === '' ? filter : 'search'} />}
      />
    </Screen>
  );
}
