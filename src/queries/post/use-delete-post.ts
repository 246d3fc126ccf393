import { useMutation, useQueryClient } from '@tanstack/react-query';

import { applyCacheUpdate } from '@/queries/running-fetches';
import { deletePost } from '@/services/post.service';

import { removeCachedPosts } from './post-cache';
import { postKeys } from './post-keys';

/** Deletes the own post with the given id and removes it from every list. */
export function useDeletePost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_result, postId) =>
      applyCacheUpdate(queryClient, postKeys.all, () =>
        removeCachedPosts(queryClient, (post) => post.id === postId),
      ),
  });
}
