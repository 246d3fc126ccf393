import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Chat, ChatDetail, Message, MessagePage, SeenMark } from '@/dtos';
import { getCachedItems, removeCachedItems, updateCachedItems } from '@/queries/paged';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { ApiError } from '@/services/api-error';
import { updateTextDraft } from '@/stores/text-draft.store';
import { mergeSeenMark } from '@/utils/chat/thread';

import { chatKeys } from './chat-keys';

/** Refetches the queries under `queryKey` after their running fetches, so that a burst of events shares one request. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await waitForRunningFetches(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Refetches a chat's details, the lists and the counts. */
export async function refreshChat(queryClient: QueryClient, chatId: string): Promise<void> {
  await Promise.all([
    refreshQueries(queryClient, chatKeys.detail(chatId)),
    refreshQueries(queryClient, chatKeys.overview),
  ]);
}

function isNewerPreview(message: Message, { id, lastMessage }: Chat): boolean {
  if (id !== message.chatId) return false;
  if (lastMessage?.id === message.id) return message.changeSequenceNumber > lastMessage.changeSequenceNumber;
  return message.sequenceNumber > (lastMessage?.sequenceNumber ?? 0);
}

/** Shows a new or deleted message in its chat's preview, then fetches the lists' order and unread counts. */
export async function updateCachedPreview(queryClient: QueryClient, message: Message): Promise<void> {
  await waitForRunningFetches(queryClient, chatKeys.overview);
  updateCachedItems<Chat>(queryClient, chatKeys.lists, (chat) =>
    isNewerPreview(message, chat) ? { ...chat, lastMessage: message, lastActivityAt: message.sentAt } : chat,
  );
  await refreshQueries(queryClient, chatKeys.overview);
}

/** Stores how far a member has read. */
export async function updateCachedSeenMark(queryClient: QueryClient, mark: SeenMark): Promise<void> {
  await waitForRunningFetches(queryClient, chatKeys.detail(mark.chatId));
  queryClient.setQueryData<ChatDetail>(
    chatKeys.detail(mark.chatId),
    (detail) => detail && { ...detail, seenMarks: mergeSeenMark(detail.seenMarks, mark) },
  );
}

/** Erases a chat that the member can no longer open, and its draft. Its screens show their not-found state. */
export function removeCachedChat(queryClient: QueryClient, chatId: string): void {
  removeCachedItems<Chat>(queryClient, chatKeys.lists, (chat) => chat.id === chatId);
  updateTextDraft(chatId, () => '');
  const error = new ApiError(404, { code: 'not_found', message: 'This chat isn’t available.' });
  for (const queryKey of [chatKeys.detail(chatId), chatKeys.thread(chatId)]) {
    queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: 'error', error });
  }
}

/** Removes the matching messages from every thread and chat preview. */
export function removeCachedMessages(
  queryClient: QueryClient,
  shouldRemove: (message: Message) => boolean,
): void {
  queryClient.setQueriesData<MessagePage>(
    { queryKey: chatKeys.threads },
    (thread) => thread && { ...thread, items: thread.items.filter((message) => !shouldRemove(message)) },
  );
  removeCachedItems(queryClient, chatKeys.histories, shouldRemove);
  updateCachedItems<Chat>(queryClient, chatKeys.lists, (chat) =>
    chat.lastMessage && shouldRemove(chat.lastMessage) ? { ...chat, lastMessage: undefined } : chat,
  );
}

/** Erases the direct chat with a blocked member, and their messages and membership in shared groups. */
export function removeCachedChatMember(queryClient: QueryClient, userId: string): void {
  const isDirectChat = (chat: Chat) =>
    chat.type === 'direct' && chat.otherMembers.some(({ id }) => id === userId);
  const removeMember = (chat: Chat): Chat => ({
    ...chat,
    otherMembers: chat.otherMembers.filter(({ id }) => id !== userId),
  });

  const details = queryClient.getQueriesData<ChatDetail>({ queryKey: chatKeys.details });
  const chats = [
    ...details.flatMap(([, detail]) => detail?.chat ?? []),
    ...getCachedItems<Chat>(queryClient, chatKeys.lists),
  ];
  for (const { id } of chats.filter(isDirectChat)) removeCachedChat(queryClient, id);
  updateCachedItems(queryClient, chatKeys.lists, removeMember);
  removeCachedMessages(queryClient, ({ sender }) => sender.id === userId);
  queryClient.setQueriesData<ChatDetail>(
    { queryKey: chatKeys.details },
    (detail) =>
      detail && {
        ...detail,
        chat: removeMember(detail.chat),
        members: detail.members.filter(({ user }) => user.id !== userId),
      },
  );
}
