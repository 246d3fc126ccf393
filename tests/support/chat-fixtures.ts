import type { Chat, ChatChanges, ChatDetail, Message, MessagePage, SeenMark, UserSummary } from '@/dtos';

import { buildMe, buildUserSummary } from './fixtures';

/** The chat that the builders of this module describe by default, between `me` and `jonas`. */
export const CHAT_ID = 'chat-1';
export const me = buildMe();
export const ownSummary = buildUserSummary({ id: me.id, handle: 'mara', displayName: me.displayName });
export const jonas = buildUserSummary();

/** Builds the message with `sequenceNumber`, which `jonas` sent. */
export function buildMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequenceNumber}`,
    chatId: CHAT_ID,
    sender: jonas,
    text: `Text ${sequenceNumber}`,
    isStoryTag: false,
    deletedForAll: false,
    status: 'visible',
    sequenceNumber,
    changeSequenceNumber: sequenceNumber,
    sentAt: '2027-01-02T12:00:00',
    ...overrides,
  };
}

/** Builds the erased copy of the message with `sequenceNumber`. */
export function buildDeletion(sequenceNumber: number, changeSequenceNumber: number): Message {
  return buildMessage(sequenceNumber, { text: undefined, deletedForAll: true, changeSequenceNumber });
}

/** Builds a page from `messages`, given oldest first. */
export function buildThread(messages: Message[], nextCursor: string | null = null): MessagePage {
  const changeSequenceNumber = Math.max(0, ...messages.map((message) => message.changeSequenceNumber));
  return { items: [...messages].reverse(), nextCursor, changeSequenceNumber };
}

/** Builds the response of a catch-up that finds `messages`. */
export function buildChanges(messages: Message[], overrides: Partial<ChatChanges> = {}): ChatChanges {
  const { changeSequenceNumber } = buildThread(messages);
  return {
    messages,
    removedMessageIds: [],
    seenMarks: [],
    changeSequenceNumber,
    hasMore: false,
    ...overrides,
  };
}

/** Builds the direct chat with `jonas`. */
export function buildChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: CHAT_ID,
    type: 'direct',
    name: jonas.displayName,
    otherMembers: [jonas],
    memberCount: 2,
    unreadCount: 0,
    muted: false,
    isRequest: false,
    lastActivityAt: '2027-01-02T12:00:00',
    ...overrides,
  };
}

/** Builds a chat of `me` and `jonas` that nobody has seen. */
export function buildChatDetail(overrides: Partial<Chat> = {}, admin?: UserSummary): ChatDetail {
  const members = [ownSummary, jonas].map((user) => ({
    user,
    isAdmin: user === admin,
    relationship: { following: false, buddy: 'none' as const },
  }));
  return { chat: buildChat(overrides), members, seenMarks: [] };
}

/** Builds the mark of a member who has seen the messages up to `sequenceNumber`. */
export function buildSeenMark(userId: string, sequenceNumber: number, joinedSequenceNumber = 0): SeenMark {
  return { chatId: CHAT_ID, userId, sequenceNumber, joinedSequenceNumber, seenAt: '2027-01-02T12:05:00' };
}
