import type { QueryClient } from '@tanstack/react-query';

import type { Post } from '@/dtos';
import { getCachedItems, prependCachedItem, removeCachedItems, updateCachedItems } from '@/queries/paged';

import { postKeys } from './post-keys';

/** Returns the post from any cached list. */
export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return getCachedItems<Post>(queryClient, postKeys.lists).find((post) => post.id === postId);
}

/** Maps every cached post. */
export function updateCachedPosts(queryClient: QueryClient, updatePost: (post: Post) => Post) {
  updateCachedItems(queryClient, postKeys.lists, updatePost);
  queryClient.setQueriesData<Post | null>({ queryKey: postKeys.details }, (post) => {
    const updatedPost = post && updatePost(post);
    // Undefined skips the write, which would mark an unchanged post as fresh.
    return updatedPost === post ? undefined : updatedPost;
  });
}

/** Applies `updatePost` to every cached copy of the post; other posts keep their identity. */
export function updateCachedPost(queryClient: QueryClient, postId: string, updatePost: (post: Post) => Post) {
  updateCachedPosts(queryClient, (post) => (post.id === postId ? updatePost(post) : post));
}

/** Puts a newly published own post at the top of the personalised feed and the author's posts. */
export function insertCachedPost(queryClient: QueryClient, post: Post) {
  prependCachedItem(queryClient, postKeys.feed('personalised'), post);
  prependCachedItem(queryClient, postKeys.byUser(post.author.id), post);
}

/** Removes the posts that match `shouldRemove` from every list; their detail queries then hold null. */
export function removeCachedPosts(queryClient: QueryClient, shouldRemove: (post: Post) => boolean) {
  removeCachedItems(queryClient, postKeys.lists, shouldRemove);
  queryClient.setQueriesData<Post | null>({ queryKey: postKeys.details }, (post) =>
    post && shouldRemove(post) ? null : undefined,
  );
}
