import type { BuddyList } from '@/dtos';

import { api } from './api';

/** One of a profile's two lists of follows. */
export type FollowList = 'followers' | 'following';

/** Returns a page of the members whose handle or name matches `query`. */
export function searchPeople(query: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/users', { query: { query, cursor }, signal });
}

/** Returns the profile of the member with a handle. */
export function getProfile(handle: string, signal?: AbortSignal) {
  return api.get('/handles/{handle}', { path: { handle }, signal });
}

/** Returns a page of a member's followers, or of those whom the member follows. */
export function listFollows(userId: string, list: FollowList, cursor?: string, signal?: AbortSignal) {
  return api.get(`/users/{id}/${list}`, { path: { id: userId }, query: { cursor }, signal });
}

/** Returns a page of the own buddies or open requests. */
export function listBuddies(state: BuddyList, cursor?: string, signal?: AbortSignal) {
  return api.get('/me/buddies/{state}', { path: { state }, query: { cursor }, signal });
}

/** Returns a page of the members whom the signed-in member has blocked. */
export function listBlockedUsers(cursor?: string, signal?: AbortSignal) {
  return api.get('/me/blocks', { query: { cursor }, signal });
}
