import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { ContentCard } from '@/components/content/ContentCard';
import { ContentStatusTag } from '@/components/post/ContentStatusTag';
import { Text } from '@/components/ui';
import type { Message } from '@/dtos';
import { useMessageOptions } from '@/hooks/chat/use-message-options';
import { showActionSheet } from '@/stores/action-sheet.store';
import { describeStoryMessage, formatClockTime, formatMessageDay } from '@/utils/chat/chat-text';

import { TextBubble } from './TextBubble';

/** A message's card and text, or the marker of its deletion. A long press opens its options. */
export function MessageContent({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const actions = useMessageOptions(message);
  const { card, text, sender, sentAt } = message;
  const time = `${formatMessageDay(sentAt)} at ${formatClockTime(sentAt)}`;
  const storyCaption = describeStoryMessage(message, isOwn);

  function showOptions() {
    void selectionAsync();
    showActionSheet({ title: time, actions });
  }

  if (message.deletedForAll) {
    return (
      <View className="rounded-bubble border border-dashed border-foreground-muted/40 px-3.5 py-2.5">
        <Text color="foreground-muted" className="font-italic">
          Message deleted
        </Text>
      </View>
    );
  }
  return (
    <>
      {!!storyCaption && (
        <Text variant="caption" color="foreground-muted" className="px-1 pt-1">
          {storyCaption}
        </Text>
      )}
      {card && (
        <ContentCard
          card={card}
          compact={isOwn || !!text}
          tone={isOwn ? 'primary' : 'surface'}
          className={isOwn ? 'max-w-full rounded-br' : 'w-72 max-w-full rounded-bl'}
          onLongPress={showOptions}
        />
      )}
      {!!text && (
        <TextBubble
          text={text}
          isOwn={isOwn}
          accessibilityHint={`From ${isOwn ? 'you' : sender.displayName}, ${time}`}
          onLongPress={showOptions}
        />
      )}
      <ContentStatusTag status={message.status} />
    </>
  );
}
