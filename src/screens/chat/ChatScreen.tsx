import type { StaticScreenProps } from '@react-navigation/native';

import { ChatHeader } from '@/components/chat/ChatHeader';
import { ChatInput } from '@/components/chat/ChatInput';
import { ChatLoader } from '@/components/chat/ChatLoader';
import { MessageList } from '@/components/chat/MessageList';
import { RequestBar } from '@/components/chat/RequestBar';
import { KeyboardScreen, QueryView } from '@/components/containers';
import { ThreadSkeleton } from '@/components/skeleton/ThreadSkeleton';
import { useThread } from '@/queries/chat/use-thread';

/** One chat's messages above its message field. */
export function ChatScreen({ route }: StaticScreenProps<{ chatId: string }>) {
  const { chatId } = route.params;
  const threadQuery = useThread(chatId);

  return (
    <ChatLoader chatId={chatId} title="Chat" skeleton={<ThreadSkeleton />}>
      {(detail) => (
        <KeyboardScreen
          header={<ChatHeader detail={detail} />}
          footer={
            <>
              {detail.chat.isRequest && <RequestBar chat={detail.chat} />}
              <ChatInput detail={detail} />
            </>
          }
        >
          <QueryView query={threadQuery} skeleton={<ThreadSkeleton />}>
            {(thread) => <MessageList detail={detail} thread={thread} />}
          </QueryView>
        </KeyboardScreen>
      )}
    </ChatLoader>
  );
}
