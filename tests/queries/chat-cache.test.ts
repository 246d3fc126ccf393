import { QueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { removeCachedChat, removeCachedChatMember } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { updateTextDraft, useTextDraft } from '@/stores/text-draft.store';
import { buildChat } from '@tests/support/chat-fixtures';
import { buildPagedData } from '@tests/support/fixtures';

const chat = buildChat();

const readDraft = () => renderHook(() => useTextDraft(chat.id)).result.current;

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(chatKeys.list('all', ''), buildPagedData([chat]));
  updateTextDraft(chat.id, () => 'See you at');
});

it('deletes the draft of a removed chat', () => {
  removeCachedChat(queryClient, chat.id);

  expect(readDraft()).toBe('');
});

it('deletes the draft of the direct chat with a blocked member', () => {
  removeCachedChatMember(queryClient, chat.otherMembers[0].id);

  expect(readDraft()).toBe('');
});

it('keeps the draft when another chat is removed', () => {
  removeCachedChat(queryClient, 'other-chat');

  expect(readDraft()).toBe('See you at');
});
