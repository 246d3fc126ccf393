import type { QueryClient } from '@tanstack/react-query';

import type { Chat, ContentCard, Message, MessagePage, Notification, Story } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { notificationKeys } from '@/queries/notification/notification-keys';
import { updateCachedItems } from '@/queries/paged';
import { storyKeys } from '@/queries/story/story-keys';

/** Removes the preview of each matching card in chats, stories and notifications, which then reads "Not available". */
export function removeCachedPreviews(
  queryClient: QueryClient,
  shouldRemove: (card: ContentCard) => boolean,
): void {
  const updateCard = (card?: ContentCard) =>
    card && shouldRemove(card) ? { kind: card.kind, id: card.id } : card;
  const updateMessage = (message: Message) =>
    message.card ? { ...message, card: updateCard(message.card) } : message;

  queryClient.setQueriesData<MessagePage>(
    { queryKey: chatKeys.threads },
    (thread) => thread && { ...thread, items: thread.items.map(updateMessage) },
  );
  updateCachedItems(queryClient, chatKeys.histories, updateMessage);
  updateCachedItems<Chat>(queryClient, chatKeys.lists, (chat) => ({
    ...chat,
    lastMessage: chat.lastMessage && updateMessage(chat.lastMessage),
  }));
  updateCachedItems<Story>(queryClient, storyKeys.lists, (story) => ({
    ...story,
    sharedRef: updateCard(story.sharedRef),
  }));
  updateCachedItems<Notification>(queryClient, notificationKeys.lists, (notification) => ({
    ...notification,
    target: updateCard(notification.target),
  }));
}
