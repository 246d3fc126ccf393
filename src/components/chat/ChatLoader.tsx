import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { Fragment, type ReactNode } from 'react';

import { QueryView, Screen, ScreenHeader } from '@/components/containers';
import type { ChatDetail } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useChatDetail } from '@/queries/chat/use-chats';
import { isNotFoundError } from '@/services/api-error';

interface ChatLoaderProps {
  chatId: string;
  /** The header's title until the chat has loaded. */
  title: string;
  skeleton: ReactNode;
  children: (detail: ChatDetail) => ReactNode;
}

/** Renders a chat's screen once the chat has loaded, and its loading, error or not-found state until then. */
export function ChatLoader({ chatId, title, skeleton, children }: ChatLoaderProps) {
  const navigation = useAppNavigation();
  const query = useChatDetail(chatId);
  const isGone = isNotFoundError(query.error);
  // A push for another chat changes the open route's chatId; the key resets the screen's state with it.
  if (query.data && !isGone) return <Fragment key={chatId}>{children(query.data)}</Fragment>;

  const notFound = {
    icon: MessageCircleOff,
    title: 'This chat isn’t available',
    message: 'It has ended, or you’re no longer part of it.',
    action: {
      label: 'Go to chats',
      onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
    },
  };
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={skeleton} notFound={notFound}>
        {children}
      </QueryView>
    </Screen>
  );
}
