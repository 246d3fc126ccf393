import { useMutation } from '@tanstack/react-query';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';

import { FollowButton } from '@/components/people/FollowButton';
import { Button } from '@/components/ui';
import type { Person } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { openDirectChat } from '@/services/chat.service';
import { showErrorToast } from '@/services/error-toast';
import { updateTextDraft } from '@/stores/text-draft.store';
import { getFirstName } from '@/utils/chat/chat-text';

interface HelloButtonProps {
  person: Person;
  className?: string;
}

/** Opens the direct chat with a member. A chat without messages starts with an editable greeting. */
export function HelloButton({ person: { user, relationship }, className }: HelloButtonProps) {
  const navigation = useAppNavigation();
  const { mutate: openChat, isPending } = useMutation({
    mutationFn: () => openDirectChat(user.id),
    onSuccess(chat) {
      const greeting = `Hello ${getFirstName(user.displayName)}! Nice to meet you.`;
      if (!chat.lastMessage) updateTextDraft(chat.id, (draft) => draft || greeting);
      navigation.navigate('Chat', { chatId: chat.id });
    },
    onError: showErrorToast,
  });
  const content =
    relationship.buddy === 'accepted'
      ? { label: 'Message', icon: MessageCircle }
      : { label: 'Say hello', icon: Hand };

  return (
    <Button
      compact
      variant="accent"
      {...content}
      loading={isPending}
      className={className}
      onPress={openChat}
    />
  );
}

/** A follow button for a list row, which turns into "Say hello" right after the follow. */
export function FollowThenHelloButton({ person, className }: HelloButtonProps) {
  const { user, relationship } = person;
  // An id rather than a flag, because a recycled list row keeps its state for another member.
  const [unfollowedUserId, setUnfollowedUserId] = useState<string>();
  if (!relationship.following && unfollowedUserId !== user.id) setUnfollowedUserId(user.id);

  const isNewFollow = relationship.following && unfollowedUserId === user.id;
  return isNewFollow ? (
    <HelloButton person={person} className={className} />
  ) : (
    <FollowButton person={person} className={className} />
  );
}
