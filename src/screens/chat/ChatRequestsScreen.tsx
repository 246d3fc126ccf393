import EyeOff from 'lucide-react-native/icons/eye-off';

import { ChatRow } from '@/components/chat/ChatRow';
import { ChatsEmptyState } from '@/components/chat/ChatsEmptyState';
import { PagedList, Screen, ScreenHeader } from '@/components/containers';
import { Notice } from '@/components/ui';
import { useChatList } from '@/queries/chat/use-chats';

/** The first messages from members who are neither followed nor buddies. */
export function ChatRequestsScreen() {
  const query = useChatList('requests');
  return (
    <Screen>
      <ScreenHeader title="Message requests" />
      <PagedList
        query={query}
        gap={2}
        header={
          <Notice
            icon={EyeOff}
            message="Nobody sees that you’ve read a request until you accept or reply."
            className="mb-2"
          />
        }
        renderItem={({ item }) => <ChatRow chat={item} />}
        empty={<ChatsEmptyState reason="requests" />}
      />
    </Screen>
  );
}
