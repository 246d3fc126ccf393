import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { PostUpdate } from '@/dtos';
import { updateCachedPost } from '@/queries/post/post-cache';
import { postKeys } from '@/queries/post/post-keys';
import { applyCacheUpdate } from '@/queries/running-fetches';
import { updatePost } from '@/services/post.service';

/** Saves changes to an own post and shows them in every cached copy. */
export function useUpdatePost(postId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: PostUpdate) => updatePost(postId, changes),
    onSuccess: (post) =>
      applyCacheUpdate(queryClient, postKeys.all, () => updateCachedPost(queryClient, postId, () => post)),
  });
}
