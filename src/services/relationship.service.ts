import { api } from './api';

/** Follows a member. */
export function followUser(userId: string) {
  return api.put('/users/{id}/follow', { path: { id: userId } });
}

/** Stops following a member. */
export function unfollowUser(userId: string) {
  return api.delete('/users/{id}/follow', { path: { id: userId } });
}

/** Sends a buddy request, or accepts the member's request. */
export function addBuddy(userId: string) {
  return api.put('/users/{id}/buddy', { path: { id: userId } });
}

/** Cancels or declines a request, or ends the buddy relation. */
export function removeBuddy(userId: string) {
  return api.delete('/users/{id}/buddy', { path: { id: userId } });
}

/** Blocks a member, which also ends follows and the buddy relation. */
export function blockUser(userId: string, signal?: AbortSignal) {
  return api.put('/users/{id}/block', { path: { id: userId }, signal });
}

/** Lifts the own block of a member. */
export function unblockUser(userId: string) {
  return api.delete('/users/{id}/block', { path: { id: userId } });
}
