import type { QueryClient } from '@tanstack/react-query';

import type { ReportTarget } from '@/dtos';
import { removeCachedMessages } from '@/queries/chat/chat-cache';
import { commentKeys } from '@/queries/comment/comment-keys';
import { removeCachedPreviews } from '@/queries/content/card-cache';
import { removeCachedWork } from '@/queries/knowledge/knowledge-cache';
import { removeCachedItems } from '@/queries/paged';
import { removeCachedPosts } from '@/queries/post/post-cache';
import { removeCachedProducts } from '@/queries/product/product-cache';
import { removeCachedSpot } from '@/queries/spot/spot-cache';
import { storyKeys } from '@/queries/story/story-keys';

/** Removes reported content from the cache. It must start no fetch: see `useQueuedRemovalFilter`. */
export function removeCachedTarget(queryClient: QueryClient, { kind, id }: ReportTarget): void {
  const isTarget = (item: { id: string }) => item.id === id;

  removeCachedPreviews(queryClient, isTarget);
  switch (kind) {
    case 'post':
      return removeCachedPosts(queryClient, isTarget);
    case 'comment':
      return removeCachedItems(queryClient, commentKeys.lists, isTarget);
    case 'story':
      return removeCachedItems(queryClient, storyKeys.lists, isTarget);
    case 'message':
      return removeCachedMessages(queryClient, isTarget);
    case 'spot':
      return removeCachedSpot(queryClient, id);
    case 'product':
      return removeCachedProducts(queryClient, isTarget);
    case 'article':
    case 'recipe':
      return removeCachedWork(queryClient, id);
    // Only a block hides a member.
    case 'user':
  }
}
