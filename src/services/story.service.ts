import type { StoryInput } from '@/dtos';

import { api } from './api';

/** Publishes a story; a repeated `input.clientId` returns the stored story. */
export function createStory(input: StoryInput, signal?: AbortSignal) {
  return api.post('/stories', { body: input, signal });
}

/** Returns one story. */
export function getStory(storyId: string, signal?: AbortSignal) {
  return api.get('/stories/{id}', { path: { id: storyId }, signal });
}

/** Deletes an own story. */
export function deleteStory(storyId: string) {
  return api.delete('/stories/{id}', { path: { id: storyId } });
}

/** Returns the authors of the rail. */
export function listStoryRail(signal?: AbortSignal) {
  return api.get('/stories/rail', { signal });
}

/** Returns a member's active stories, oldest first. */
export function listUserStories(userId: string, signal?: AbortSignal) {
  return api.get('/users/{id}/stories', { path: { id: userId }, signal });
}

/** Returns a page of the own expired stories. */
export function listArchivedStories(cursor?: string, signal?: AbortSignal) {
  return api.get('/stories/archive', { query: { cursor }, signal });
}

/** Returns a page of the views of an own story. */
export function listStoryViewers(storyId: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/stories/{id}/viewers', { path: { id: storyId }, query: { cursor }, signal });
}

/** Marks a story as seen. */
export function viewStory(storyId: string) {
  return api.put('/stories/{id}/view', { path: { id: storyId } });
}

/** Adds or takes back a heart. */
export function setStoryHearted(storyId: string, hearted: boolean, signal?: AbortSignal) {
  const options = { path: { id: storyId }, signal };
  return hearted ? api.put('/stories/{id}/heart', options) : api.delete('/stories/{id}/heart', options);
}

/** Removes the tag that names the signed-in member. */
export function removeOwnStoryTag(storyId: string) {
  return api.delete('/stories/{id}/tags/me', { path: { id: storyId } });
}
