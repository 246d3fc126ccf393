import type { QueryClient } from '@tanstack/react-query';

import type { Message, MessagePage } from '@/dtos';
import { transformCachedItems } from '@/queries/paged';
import { waitForRunningFetches } from '@/queries/running-fetches';
import { isApiError, isNotFoundError } from '@/services/api-error';
import { listChatChanges } from '@/services/chat.service';
import { mergeChanges, mergeMessage, replaceMessages, type MessageChanges } from '@/utils/chat/thread';

import { refreshQueries, removeCachedChat, updateCachedPreview } from './chat-cache';
import { chatKeys } from './chat-keys';
import { threadQueryOptions } from './use-thread';

async function updateCachedThread(
  queryClient: QueryClient,
  chatId: string,
  update: (thread: MessagePage) => MessagePage,
) {
  await waitForRunningFetches(queryClient, chatKeys.thread(chatId));
  return queryClient.setQueryData<MessagePage>(chatKeys.thread(chatId), (thread) => thread && update(thread));
}

async function updateCachedHistory(queryClient: QueryClient, chatId: string, changes: MessageChanges) {
  await waitForRunningFetches(queryClient, chatKeys.history(chatId));
  transformCachedItems<Message>(queryClient, chatKeys.history(chatId), (items) =>
    replaceMessages(items, changes),
  );
}

async function applyChangesAfter(queryClient: QueryClient, chatId: string, after: number): Promise<void> {
  const changes = await listChatChanges(chatId, after);
  // After a long absence the newest page replaces the thread, and its cursor leads to the rest without a gap.
  if (changes.hasMore) return queryClient.prefetchQuery({ ...threadQueryOptions(chatId), staleTime: 0 });
  if (changes.changeSequenceNumber === after && changes.removedMessageIds.length === 0) return;

  await updateCachedThread(queryClient, chatId, (thread) =>
    mergeChanges(thread, changes, changes.changeSequenceNumber),
  );
  await updateCachedHistory(queryClient, chatId, changes);
}

/** Fetches what a cached thread has missed. After a failure its counter stays, so the next event or connect tries again. */
export async function catchUpThread(queryClient: QueryClient, chatId: string): Promise<void> {
  await waitForRunningFetches(queryClient, chatKeys.thread(chatId));
  const thread = queryClient.getQueryData<MessagePage>(chatKeys.thread(chatId));
  if (!thread) return queryClient.refetchQueries({ queryKey: chatKeys.thread(chatId), type: 'active' });

  try {
    await applyChangesAfter(queryClient, chatId, thread.changeSequenceNumber);
  } catch (error) {
    if (!isApiError(error)) throw error;
    if (isNotFoundError(error)) removeCachedChat(queryClient, chatId);
  }
}

/** Catches up on every cached thread, also those restored from storage and not opened since. */
export async function catchUpThreads(queryClient: QueryClient): Promise<void> {
  const threads = queryClient.getQueriesData({ queryKey: chatKeys.threads });
  await Promise.all(threads.map(([queryKey]) => catchUpThread(queryClient, String(queryKey.at(-1)))));
}

/** Stores a new or deleted message from an event or an acknowledgement, and catches up if it reveals a gap. */
export async function storeMessage(queryClient: QueryClient, message: Message): Promise<void> {
  const { chatId } = message;
  void updateCachedPreview(queryClient, message);
  if (message.deletedForAll)
    void updateCachedHistory(queryClient, chatId, { messages: [message], removedMessageIds: [] });

  const thread = await updateCachedThread(queryClient, chatId, (cached) => mergeMessage(cached, message));
  // The chat's screen may be open in its error or not-found state, which a message proves outdated.
  if (!thread) void refreshQueries(queryClient, chatKeys.detail(chatId));
  if (!thread || thread.changeSequenceNumber < message.changeSequenceNumber)
    void catchUpThread(queryClient, chatId);
}
