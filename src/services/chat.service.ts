import type { ChatFilter, GroupUpdate, MessageInput, ShareInput } from '@/dtos';

import { api } from './api';

/** Returns a page of the member's chats, most recently active first. */
export function listChats(
  query: { filter: ChatFilter; query?: string; cursor?: string },
  signal?: AbortSignal,
) {
  return api.get('/chats', { query, signal });
}

/** Returns the counts behind the tab badge and the filters. */
export function getChatCounts(signal?: AbortSignal) {
  return api.get('/me/chat-counts', { signal });
}

/** Returns a chat with its members and seen marks. */
export function getChat(id: string, signal?: AbortSignal) {
  return api.get('/chats/{id}', { path: { id }, signal });
}

/** Returns the direct chat with a member, and creates it if there is none. */
export function openDirectChat(userId: string, signal?: AbortSignal) {
  return api.post('/chats', { body: { type: 'direct', memberIds: [userId] }, signal });
}

/** Creates a group; a repeated `group.clientId` returns the stored one. */
export function createGroup(group: { clientId: string; name: string; memberIds: string[] }) {
  return api.post('/chats', { body: { type: 'group', ...group } });
}

/** Changes a group's name or picture. */
export function updateGroup(id: string, body: GroupUpdate) {
  return api.patch('/chats/{id}', { path: { id }, body });
}

/** Adds buddies to a group. */
export function addGroupMembers(id: string, memberIds: string[]) {
  return api.post('/chats/{id}/members', { path: { id }, body: { memberIds } });
}

/** Removes a member from a group; the own `userId` leaves it. */
export function removeGroupMember(id: string, userId: string) {
  return api.delete('/chats/{id}/members/{userId}', { path: { id, userId } });
}

/** Removes the members whom a block or a suspension hides from a group's admin. */
export function removeHiddenGroupMembers(id: string) {
  return api.delete('/chats/{id}/hidden-members', { path: { id } });
}

/** Hands the admin role to another member. */
export function transferGroupAdmin(id: string, userId: string) {
  return api.put('/chats/{id}/admin', { path: { id }, body: { userId } });
}

/** Accepts a message request. */
export function acceptChatRequest(id: string) {
  return api.put('/chats/{id}/request', { path: { id } });
}

/** Declines a message request without telling its sender. */
export function declineChatRequest(id: string) {
  return api.delete('/chats/{id}/request', { path: { id } });
}

/** Mutes or unmutes a chat. */
export function setChatMuted(id: string, isMuted: boolean) {
  const request = { path: { id } };
  return isMuted ? api.put('/chats/{id}/mute', request) : api.delete('/chats/{id}/mute', request);
}

/** Returns a page of a chat's messages, newest first. */
export function listMessages(id: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/chats/{id}/messages', { path: { id }, query: { cursor }, signal });
}

/** Returns what happened in a chat after the change sequence number `after`. */
export function listChatChanges(id: string, after: number) {
  return api.get('/chats/{id}/changes', { path: { id }, query: { after } });
}

/** Sends a message without the socket; a repeated `body.clientId` returns the stored one. */
export function sendMessage(body: MessageInput, signal?: AbortSignal) {
  return api.post('/messages', { body, signal });
}

/** Sends a card to all of `body.chatIds`, or to none. */
export function shareCard(body: ShareInput, signal?: AbortSignal) {
  return api.post('/shares', { body, signal });
}
