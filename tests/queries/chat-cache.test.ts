import { QueryClient } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { removeCachedChat, removeCachedChatMember } from '@/queries/chat/chat-cache';
import { chatKeys } from '@/queries/chat/chat-keys';
import { updateMessageDraft, useMessageDraft } from '@/stores/message-draft.store';
import { buildChat } from '@tests/support/chat-fixtures';
import { buildPagedData } from '@tests/support/fixtures';

const chat = buildChat();

const readDraft = () => renderHook(() => useMessageDraft(chat.id)).result.current;

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(chatKeys.list('all', ''), buildPagedData([chat]));
  updateMessageDraft(chat.id, () => 'See you at');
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
