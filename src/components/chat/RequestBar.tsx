import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button, Card, Text } from '@/components/ui';
import type { Chat } from '@/dtos';
import { useChatActions } from '@/hooks/chat/use-chat-actions';
import { useBlockMember } from '@/hooks/people/use-block-member';
import { useChatMutation } from '@/queries/chat/use-chat-mutation';
import { acceptChatRequest } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { getFirstName } from '@/utils/chat/chat-text';

/** Asks whether to accept a message request. It leaves its space to the messages while the keyboard is open. */
export function RequestBar({ chat }: { chat: Chat }) {
  const blockMember = useBlockMember();
  const { declineRequest } = useChatActions(chat);
  const { mutateAsync: acceptRequest, isPending } = useChatMutation(chat.id, acceptChatRequest);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="bodyStrong">{getFirstName(chat.name)} wants to chat</Text>
        <Text variant="small" color="foreground-muted">
          They won’t see that you’ve read this until you accept or reply.
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="outline"
          label="Block"
          className="grow"
          onPress={() => blockMember(chat.otherMembers[0])}
        />
        <Button compact variant="outline" label="Decline" className="grow" onPress={declineRequest} />
        <Button
          compact
          label="Accept"
          className="grow"
          loading={isPending}
          onPress={() => acceptRequest().catch(showErrorToast)}
        />
      </View>
    </Card>
  );
}
