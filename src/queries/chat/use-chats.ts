import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { ChatCounts, ChatDetail, ChatFilter } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { persistedQueryOptions } from '@/queries/persistence';
import { getChat, getChatCounts, listChats } from '@/services/chat.service';

import { chatKeys } from './chat-keys';

const ZERO_COUNTS: ChatCounts = { badgeCount: 0, unreadCount: 0, requestCount: 0 };

/** Builds the options of a chat list. Only the unfiltered list is stored on the phone. */
export function chatListQueryOptions(filter: ChatFilter = 'all', query = '') {
  return pagedQueryOptions({
    queryKey: chatKeys.list(filter, query),
    fetchPage: (cursor, signal) => listChats({ filter, query: query || undefined, cursor }, signal),
    isPersisted: filter === 'all' && query === '',
  });
}

/** Lists chats; the previous results stay while a changed `query` loads. */
export function useChatList(filter: ChatFilter, query = '') {
  return useInfiniteQuery({
    ...chatListQueryOptions(filter, query),
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}

/** Returns the unread and request counts, which are zero until they load. */
export function useChatCounts({ enabled = true } = {}): ChatCounts {
  const { data } = useQuery({
    queryKey: chatKeys.counts,
    queryFn: ({ signal }) => getChatCounts(signal),
    enabled,
    ...persistedQueryOptions,
  });
  return data ?? ZERO_COUNTS;
}

/** Builds the options of a chat with its members and seen marks. */
export function chatDetailQueryOptions(chatId: string) {
  return queryOptions({
    queryKey: chatKeys.detail(chatId),
    async queryFn({ signal }): Promise<ChatDetail> {
      const detail = await getChat(chatId, signal);
      // Without lastMessage, the stored detail holds no text that a deletion would have to erase.
      return { ...detail, chat: { ...detail.chat, lastMessage: undefined } };
    },
    ...persistedQueryOptions,
  });
}

/** Loads a chat with its members and seen marks. */
export function useChatDetail(chatId: string) {
  return useQuery({ ...chatDetailQueryOptions(chatId), refetchOnMount: 'always' });
}
