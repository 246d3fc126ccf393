import BellOff from 'lucide-react-native/icons/bell-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable, View } from 'react-native';

import { ScreenHeader } from '@/components/containers';
import { Icon, IconButton, OfflineBanner, Text } from '@/components/ui';
import type { ChatDetail } from '@/dtos';
import { useChatActions } from '@/hooks/chat/use-chat-actions';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsOutboxDelayed } from '@/outbox/use-outbox';
import { useSocketStore } from '@/realtime/socket';
import { useTypingUsers } from '@/stores/typing.store';
import { formatTyping } from '@/utils/chat/chat-text';
import { pluralise } from '@/utils/format';

import { ChatAvatar } from './ChatAvatar';

function describeChat({ chat, members }: ChatDetail): string {
  if (chat.type === 'group') return pluralise(chat.memberCount, 'member');
  const handle = `@${chat.otherMembers[0].handle}`;
  return members.some(({ relationship }) => relationship.buddy === 'accepted') ? `${handle} · Buddy` : handle;
}

/** A thread's title row: who it is with, who is typing, and its options. */
export function ChatHeader({ detail }: { detail: ChatDetail }) {
  const { chat } = detail;
  const { openDetails, showOptions } = useChatActions(chat);
  const isOnline = useIsOnline();
  const isDelayed = useIsOutboxDelayed();
  const isConnecting = useSocketStore((state) => state.socket === null) && isOnline;
  const typing = formatTyping(useTypingUsers(chat.id), chat.type);

  return (
    <>
      <ScreenHeader actions={<IconButton icon={Ellipsis} label="Chat options" onPress={showOptions} />}>
        <Pressable
          role="button"
          onPress={openDetails}
          className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
        >
          <ChatAvatar chat={chat} size={40} />
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <Text variant="bodyStrong" numberOfLines={1} className="shrink">
                {chat.name}
              </Text>
              {chat.muted && <Icon icon={BellOff} size={14} color="foreground-muted" />}
            </View>
            <Text variant="small" color={typing ? 'primary' : 'foreground-muted'} numberOfLines={1}>
              {typing ?? (isConnecting ? 'Connecting…' : describeChat(detail))}
            </Text>
          </View>
        </Pressable>
      </ScreenHeader>
      {(!isOnline || isDelayed) && <OfflineBanner className="mx-4 mb-2" />}
    </>
  );
}
