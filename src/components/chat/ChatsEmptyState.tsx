import AtSign from 'lucide-react-native/icons/at-sign';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';

import { EmptyState, type EmptyStateProps } from '@/components/ui';
import type { ChatFilter } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';

/** Explains why a filter or a search lists no chat. */
export function ChatsEmptyState({ reason }: { reason: ChatFilter | 'search' }) {
  const navigation = useAppNavigation();
  const newChatAction = { label: 'Start a chat', onPress: () => navigation.navigate('NewChat') };
  const newGroupAction = { label: 'Create a group', onPress: () => navigation.navigate('NewGroup') };

  const contents: Record<typeof reason, EmptyStateProps> = {
    all: {
      icon: MessageCircle,
      title: 'No chats yet',
      message: 'Say hello to a buddy, or to someone whose posts you like.',
      action: newChatAction,
    },
    unread: { icon: CheckCheck, title: 'All caught up', message: 'New messages will show up here.' },
    groups: {
      icon: UsersRound,
      title: 'No groups yet',
      message: 'Bring a few buddies together in one chat.',
      action: newGroupAction,
    },
    tags: {
      icon: AtSign,
      title: 'No tags yet',
      message: 'Chats show up here when someone @mentions you or tags you in a story.',
    },
    requests: {
      icon: Inbox,
      title: 'No requests',
      message: 'Messages from people you don’t follow will wait here.',
    },
    search: {
      icon: SearchX,
      title: 'No chats found',
      message: 'Try another name, or start a new chat.',
      action: newChatAction,
    },
  };
  return <EmptyState {...contents[reason]} />;
}
