import BellOff from 'lucide-react-native/icons/bell-off';
import { Pressable, View } from 'react-native';

import { CountBadge, formatBadgeLabel, Icon, Text, type TextProps } from '@/components/ui';
import type { Chat } from '@/dtos';
import { useChatActions } from '@/hooks/chat/use-chat-actions';
import { useQueuedChatItems } from '@/hooks/chat/use-thread-rows';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { describeItem } from '@/outbox/describe-items';
import { useMe } from '@/stores/session.store';
import { useTextDraft } from '@/stores/text-draft.store';
import { useTypingUsers } from '@/stores/typing.store';
import { formatChatPreview, formatChatTime, formatTyping } from '@/utils/chat/chat-text';

import { ChatAvatar } from './ChatAvatar';

function usePreview(chat: Chat): TextProps & { children: string } {
  const me = useMe();
  const typing = formatTyping(useTypingUsers(chat.id), chat.type);
  const queuedItem = useQueuedChatItems(chat.id).at(-1);
  const draft = useTextDraft(chat.id).trim();
  const preview = formatChatPreview(chat, me.id);

  if (typing) return { children: typing, color: 'primary' };
  if (chat.unreadCount > 0) return { children: preview, variant: 'smallStrong' };
  if (queuedItem?.status === 'failed')
    return { children: `Not sent: ${describeItem(queuedItem).summary}`, color: 'danger' };
  if (queuedItem) return { children: `Waiting: ${describeItem(queuedItem).summary}`, color: 'accent' };
  if (draft) return { children: `Draft: ${draft}`, color: 'accent' };
  return {
    children: preview,
    color: 'foreground-muted',
    className: chat.lastMessage?.deletedForAll ? 'font-italic' : '',
  };
}

/** A chat in the list; a long press opens its options. */
export function ChatRow({ chat }: { chat: Chat }) {
  const navigation = useAppNavigation();
  const { showOptions } = useChatActions(chat);
  const preview = usePreview(chat);
  const time = formatChatTime(chat.lastActivityAt);
  const labelParts = [
    formatBadgeLabel(chat.name, chat.unreadCount),
    chat.muted && 'muted',
    preview.children,
    time,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: 'Options' }]}
      onAccessibilityAction={showOptions}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      onLongPress={showOptions}
      className="flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <ChatAvatar chat={chat} size={52} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {chat.name}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {time}
          </Text>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="small" numberOfLines={1} {...preview} />
          </View>
          {chat.muted && <Icon icon={BellOff} size={15} color="foreground-muted" />}
          <CountBadge count={chat.unreadCount} className={chat.muted ? 'bg-foreground-muted' : ''} />
        </View>
      </View>
    </Pressable>
  );
}
