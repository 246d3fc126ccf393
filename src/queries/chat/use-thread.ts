import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { flattenPages, pagedQueryOptions } from '@/queries/paged';
import { persistedQueryOptions } from '@/queries/persistence';
import { listMessages } from '@/services/chat.service';

import { chatKeys } from './chat-keys';

/** Builds the options of a chat's newest page, which socket events and catch-ups keep current. */
export function threadQueryOptions(chatId: string) {
  return queryOptions({
    queryKey: chatKeys.thread(chatId),
    queryFn: ({ signal }) => listMessages(chatId, undefined, signal),
    ...persistedQueryOptions,
  });
}

/** Loads a chat's newest page. Each opening fetches it again, because cards and picture URLs change without an event. */
export function useThread(chatId: string) {
  return useQuery({ ...threadQueryOptions(chatId), staleTime: Infinity, refetchOnMount: 'always' });
}

/** Loads, on demand, the messages from `startCursor` back. They are dropped when the thread closes. */
export function useThreadHistory(chatId: string, startCursor: string | null) {
  const [isRequested, setIsRequested] = useState(false);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...pagedQueryOptions({
      queryKey: [...chatKeys.history(chatId), startCursor],
      fetchPage: (cursor, signal) => listMessages(chatId, cursor ?? startCursor ?? undefined, signal),
    }),
    enabled: isRequested && startCursor !== null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const hasMore = data ? hasNextPage : startCursor !== null;

  function loadMore() {
    if (!hasMore || isFetching) return;
    setIsRequested(true);
    void fetchNextPage();
  }

  return {
    messages: flattenPages(data),
    hasMore,
    isLoading: isFetching,
    hasFailed: isError && !isFetching,
    loadMore,
  };
}
