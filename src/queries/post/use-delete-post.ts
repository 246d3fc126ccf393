import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deletePost } from '@/services/post.service';

import { removeCachedPosts } from './post-cache';

/** Deletes the own post with the given id and removes it from every list. */
export function useDeletePost() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePost,
    onSuccess: (_result, postId) => removeCachedPosts(queryClient, (post) => post.id === postId),
  });
}
