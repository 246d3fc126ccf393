import type { Feed, PostInput, PostUpdate } from '@/dtos';

import { api } from './api';

/** Publishes a post; a repeated `input.clientId` returns the stored post. */
export function createPost(input: PostInput, signal?: AbortSignal) {
  return api.post('/posts', { body: input, signal });
}

/** Returns one post. */
export function getPost(postId: string, signal?: AbortSignal) {
  return api.get('/posts/{id}', { path: { id: postId }, signal });
}

/** Changes the given fields of an own post. */
export function updatePost(postId: string, changes: PostUpdate) {
  return api.patch('/posts/{id}', { path: { id: postId }, body: changes });
}

/** Deletes an own post. */
export function deletePost(postId: string) {
  return api.delete('/posts/{id}', { path: { id: postId } });
}

/** Likes a post and returns its like state. */
export function likePost(postId: string, signal?: AbortSignal) {
  return api.put('/posts/{id}/like', { path: { id: postId }, signal });
}

/** Takes back a like and returns the post's like state. */
export function unlikePost(postId: string, signal?: AbortSignal) {
  return api.delete('/posts/{id}/like', { path: { id: postId }, signal });
}

/** Returns a page of the members who like a post. */
export function listPostLikers(postId: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/posts/{id}/likes', { path: { id: postId }, query: { cursor }, signal });
}

/** Returns a page of a home feed. */
export function listFeedPosts(feed: Feed, cursor?: string, signal?: AbortSignal) {
  return api.get('/feeds/{feed}', { path: { feed }, query: { cursor }, signal });
}

/** Returns a page of a member's posts. */
export function listUserPosts(userId: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/users/{id}/posts', { path: { id: userId }, query: { cursor }, signal });
}

/** Returns a page of the posts with a hashtag. */
export function listHashtagPosts(tag: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/hashtags/{tag}/posts', { path: { tag }, query: { cursor }, signal });
}

/** Returns the hashtags that start with `query`. */
export function suggestHashtags(query: string, signal?: AbortSignal) {
  return api.get('/hashtags', { query: { query }, signal });
}
