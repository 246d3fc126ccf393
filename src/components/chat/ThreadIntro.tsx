import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { Chat } from '@/dtos';
import { getFirstName } from '@/utils/chat/chat-text';

import { ChatAvatar } from './ChatAvatar';

/** Marks the start of a chat's history; in a new chat it is the empty state. */
export function ThreadIntro({ chat }: { chat: Chat }) {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <ChatAvatar chat={chat} size={72} />
      <Text variant="small" color="foreground-muted" className="text-center">
        {chat.type === 'group'
          ? 'Welcome to the group. Everyone sees the messages from the moment they join.'
          : `This is the start of your chat with ${getFirstName(chat.name)}.`}
      </Text>
    </View>
  );
}
