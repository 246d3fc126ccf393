import type { ChatFilter } from '@/dtos';

/** Query keys of chats. A thread is a chat's newest page of messages, and its history holds the older pages. */
export const chatKeys = {
  /** The lists and the counts, which any message may change. */
  overview: ['chats', 'overview'] as const,
  counts: ['chats', 'overview', 'counts'] as const,
  lists: ['chats', 'overview', 'list'] as const,
  details: ['chats', 'detail'] as const,
  threads: ['chats', 'thread'] as const,
  histories: ['chats', 'history'] as const,
  list: (filter: ChatFilter, query: string) => [...chatKeys.lists, filter, query] as const,
  detail: (chatId: string) => [...chatKeys.details, chatId] as const,
  thread: (chatId: string) => [...chatKeys.threads, chatId] as const,
  history: (chatId: string) => [...chatKeys.histories, chatId] as const,
};
