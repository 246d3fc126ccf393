import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, Text } from '@/components/ui';
import type { UserSummary } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { mergeClasses } from '@/theme';
import { formatClockTime } from '@/utils/chat/chat-text';
import type { MessageRow } from '@/utils/chat/thread-rows';

import { MessageContent } from './MessageContent';

function SenderAvatar({ sender }: { sender: UserSummary }) {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${sender.displayName}’s profile`}
      onPress={() => navigation.push('Profile', { handle: sender.handle })}
      className="absolute -left-1.5 bottom-0 h-11 w-11 items-center justify-end active:opacity-60"
    >
      <Avatar name={sender.displayName} url={sender.avatarUrl} size={32} />
    </Pressable>
  );
}

/** A stored message. Each group of bubbles shows its time once, and with `showsSender` its sender. */
export function SentMessage({ row, showsSender }: { row: MessageRow; showsSender: boolean }) {
  const { message, isOwn, startsGroup, endsGroup, receipt } = row;
  const alignmentClass = mergeClasses(
    isOwn ? 'items-end pl-14' : 'items-start pr-14',
    showsSender && 'pl-10 pr-8',
  );

  return (
    <View className={mergeClasses('gap-1 pb-1', showsSender && endsGroup && 'pb-3')}>
      <View className={mergeClasses('gap-1', alignmentClass)}>
        {showsSender && startsGroup && (
          <View className="max-w-full flex-row gap-1.5 px-1">
            <Text variant="caption" color="primary" numberOfLines={1} className="shrink font-semibold">
              {message.sender.displayName}
            </Text>
            <Text variant="caption" color="foreground-muted">
              {formatClockTime(message.sentAt)}
            </Text>
          </View>
        )}
        <MessageContent message={message} isOwn={isOwn} />
        {showsSender && endsGroup && <SenderAvatar sender={message.sender} />}
      </View>
      {!showsSender && (endsGroup || receipt) && (
        <View className={alignmentClass}>
          <View className="flex-row items-center gap-1 px-1 pb-1">
            {receipt && (
              <Icon icon={receipt.isSeen ? CheckCheck : Check} size={15} color="foreground-muted" />
            )}
            <Text variant="caption" color="foreground-muted">
              {receipt?.label ?? formatClockTime(message.sentAt)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
