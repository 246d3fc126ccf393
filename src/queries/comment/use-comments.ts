import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { Comment } from '@/dtos';
import { pagedQueryOptions, removeCachedItems } from '@/queries/paged';
import { postKeys } from '@/queries/post/post-keys';
import { applyCacheUpdate } from '@/queries/running-fetches';
import { deleteComment, listComments } from '@/services/comment.service';

import { commentKeys } from './comment-keys';

/** Loads a post's comments, newest first. */
export function useComments(postId: string) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: commentKeys.byPost(postId),
      fetchPage: (cursor, signal) => listComments(postId, cursor, signal),
    }),
  );
}

/** Deletes a comment and refreshes its post's comment count. */
export function useDeleteComment() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment: Comment) => deleteComment(comment.id),
    onSuccess: (_result, { id, postId }) => {
      applyCacheUpdate(queryClient, commentKeys.byPost(postId), () =>
        removeCachedItems<Comment>(queryClient, commentKeys.byPost(postId), (comment) => comment.id === id),
      );
      void queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
    },
  });
}
