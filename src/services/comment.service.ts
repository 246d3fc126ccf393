import type { CommentInput } from '@/dtos';

import { api } from './api';

/** Returns a page of a post's comments, newest first. */
export function listComments(postId: string, cursor?: string, signal?: AbortSignal) {
  return api.get('/posts/{id}/comments', { path: { id: postId }, query: { cursor }, signal });
}

/** Comments on a post; a repeated `input.clientId` returns the stored comment. */
export function createComment(postId: string, input: CommentInput, signal?: AbortSignal) {
  return api.post('/posts/{id}/comments', { path: { id: postId }, body: input, signal });
}

/** Deletes an own comment, or any comment on an own post. */
export function deleteComment(commentId: string) {
  return api.delete('/comments/{id}', { path: { id: commentId } });
}
