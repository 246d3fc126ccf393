import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Post } from '@/dtos';
import { isNotFoundError } from '@/services/api-error';
import { getPost } from '@/services/post.service';

import { findCachedPost, removeCachedPosts, updateCachedPost } from './post-cache';
import { postKeys } from './post-keys';

/** Fetches a post and updates every cached copy; a post that is gone is removed, and the result is null. */
export async function refreshPost(
  queryClient: QueryClient,
  postId: string,
  signal: AbortSignal,
): Promise<Post | null> {
  try {
    const post = await getPost(postId, signal);
    updateCachedPost(queryClient, postId, () => post);
    return post;
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
    removeCachedPosts(queryClient, (post) => post.id === postId);
    return null;
  }
}

/** Loads one post, starting from a list's copy; `data` is null once the post is deleted or hidden. */
export function usePost(postId: string) {
  const queryClient = useQueryClient();
  return useQuery<Post | null>({
    queryKey: postKeys.detail(postId),
    queryFn: ({ signal }) => refreshPost(queryClient, postId, signal),
    initialData: () => findCachedPost(queryClient, postId),
    initialDataUpdatedAt: 0,
  });
}
