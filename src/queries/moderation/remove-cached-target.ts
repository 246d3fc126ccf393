import type { QueryClient } from '@tanstack/react-query';

import type { Chat, KnowledgeHub, MapMarkers, Page, ReportTarget, WorkKind } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { commentKeys } from '@/queries/comment/comment-keys';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { removeCachedItems, updateCachedItems } from '@/queries/paged';
import { removeCachedPosts } from '@/queries/post/post-cache';
import { removeCachedProducts } from '@/queries/product/product-cache';
import { spotKeys } from '@/queries/spot/spot-keys';
import { storyKeys } from '@/queries/story/story-keys';

interface Identified {
  id: string;
}

const hasId = (id: string) => (item: Identified) => item.id === id;

function omitItem<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Removes an item from the queries under `queryKey`, each of which holds a single page. */
function removeFromSinglePages(queryClient: QueryClient, queryKey: readonly string[], id: string) {
  queryClient.setQueriesData<Page<Identified>>(
    { queryKey },
    (page) => page && { ...page, items: omitItem(page.items, id) },
  );
}

function removeCachedMessage(queryClient: QueryClient, id: string) {
  removeFromSinglePages(queryClient, chatKeys.threads, id);
  removeCachedItems(queryClient, chatKeys.histories, hasId(id));
  updateCachedItems<Chat>(queryClient, chatKeys.lists, (chat) =>
    chat.lastMessage?.id === id ? { ...chat, lastMessage: undefined } : chat,
  );
}

function removeCachedSpot(queryClient: QueryClient, id: string) {
  queryClient.setQueryData(spotKeys.detail(id), null);
  removeCachedItems(queryClient, spotKeys.lists, hasId(id));
  queryClient.setQueriesData<MapMarkers>(
    { queryKey: spotKeys.markerSets },
    (markers) => markers && { ...markers, pins: omitItem(markers.pins, id) },
  );
}

function removeCachedWork(queryClient: QueryClient, kind: WorkKind, id: string) {
  queryClient.setQueryData(knowledgeKeys.detail(kind, id), null);
  removeCachedItems(queryClient, knowledgeKeys.articleLists, hasId(id));
  removeCachedItems(queryClient, knowledgeKeys.recipes, hasId(id));
  queryClient.setQueryData<Identified[]>(knowledgeKeys.bookmarks, (works) => works && omitItem(works, id));
  removeFromSinglePages(queryClient, knowledgeKeys.searches, id);
  queryClient.setQueryData<KnowledgeHub>(
    knowledgeKeys.hub,
    (hub) => hub && { ...hub, featured: omitItem(hub.featured, id), latest: omitItem(hub.latest, id) },
  );
}

/** Removes reported content from the cache. It must start no fetch: see `useQueuedRemovalFilter`. */
export function removeCachedTarget(queryClient: QueryClient, { kind, id }: ReportTarget): void {
  switch (kind) {
    case 'post':
      return removeCachedPosts(queryClient, hasId(id));
    case 'comment':
      return removeCachedItems(queryClient, commentKeys.lists, hasId(id));
    case 'story':
      return removeCachedItems(queryClient, storyKeys.lists, hasId(id));
    case 'message':
      return removeCachedMessage(queryClient, id);
    case 'spot':
      return removeCachedSpot(queryClient, id);
    case 'product':
      return removeCachedProducts(queryClient, hasId(id));
    case 'article':
    case 'recipe':
      return removeCachedWork(queryClient, kind, id);
    // Only a block hides a member.
    case 'user':
  }
}
