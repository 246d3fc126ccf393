import type { QueryClient } from '@tanstack/react-query';

import type { Chat } from '@/dtos';
import { refreshChat, refreshQueries, updateCachedSeenMark } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { catchUpThread, catchUpThreads, storeMessage } from '@/queries/chat/thread-sync';
import { chatDetailQueryOptions, chatListQueryOptions } from '@/queries/chat/use-chats';
import { threadQueryOptions } from '@/queries/chat/use-thread';
import { flattenPages, type PagedData } from '@/queries/paged';
import { useSessionStore } from '@/stores/session.store';
import { clearTyping, recordTyping } from '@/stores/typing.store';

import type { ChatSocket } from './socket';

const PREFETCHED_CHAT_COUNT = 5;

/** Stores the most recent chats that have not been opened, so that they are readable offline too. */
function prefetchRecentChats(queryClient: QueryClient): void {
  const chats = flattenPages(queryClient.getQueryData<PagedData<Chat>>(chatKeys.list('all', '')));
  for (const { id } of chats.slice(0, PREFETCHED_CHAT_COUNT)) {
    if (queryClient.getQueryData(chatKeys.thread(id))) continue;
    void queryClient.prefetchQuery(chatDetailQueryOptions(id));
    void queryClient.prefetchQuery(threadQueryOptions(id));
  }
}

async function catchUpOverview(queryClient: QueryClient): Promise<void> {
  await refreshQueries(queryClient, chatKeys.overview);
  // Fetched even if no screen shows it: the stored list may hold the preview of a deleted message.
  await queryClient.prefetchInfiniteQuery(chatListQueryOptions());
  prefetchRecentChats(queryClient);
}

/** Turns the server's events into cache updates, and catches up on the missed ones after every connect. */
export function subscribeToServerEvents(socket: ChatSocket, queryClient: QueryClient): void {
  socket.on('connect', () => {
    void catchUpOverview(queryClient);
    void catchUpThreads(queryClient);
    // The details hold the seen marks.
    void refreshQueries(queryClient, chatKeys.details);
  });
  socket.on('message:new', (message) => {
    clearTyping(message.chatId, message.sender.id);
    void storeMessage(queryClient, message);
  });
  socket.on('message:deleteAll', (message) => void storeMessage(queryClient, message));
  socket.on('message:seen', (mark) => {
    void updateCachedSeenMark(queryClient, mark);
    if (mark.userId === useSessionStore.getState().user?.id)
      void refreshQueries(queryClient, chatKeys.overview);
  });
  socket.on('chat:typing', recordTyping);
  socket.on('chat:changed', ({ chatId }) => {
    void refreshChat(queryClient, chatId);
    void catchUpThread(queryClient, chatId);
  });
}
