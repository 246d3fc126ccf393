import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import type { Article, KnowledgeHub } from '@/dtos';
import { removeCachedPreviews } from '@/queries/content/card-cache';
import { getCachedItems, removeCachedItems } from '@/queries/paged';

import { knowledgeKeys } from './knowledge-keys';

/** What every cached article and recipe has. */
type CachedWork = Pick<Article, 'id' | 'author' | 'bookmarked'>;

function listCachedWorks(queryClient: QueryClient): CachedWork[] {
  const hub = queryClient.getQueryData<KnowledgeHub>(knowledgeKeys.hub);
  const details = queryClient.getQueriesData<CachedWork | null>({ queryKey: knowledgeKeys.details });
  return [
    ...details.flatMap(([, work]) => work ?? []),
    ...getCachedItems<CachedWork>(queryClient, knowledgeKeys.articleLists),
    ...getCachedItems<CachedWork>(queryClient, knowledgeKeys.recipes),
    ...(hub ? [...hub.featured, ...hub.latest] : []),
  ];
}

/** Removes an article or recipe from every list and card; its detail query then holds null. */
export function removeCachedWork(queryClient: QueryClient, workId: string): void {
  const isWork = ({ id }: { id: string }) => id === workId;
  const omitWork = <Item extends { id: string }>(items: Item[]) => items.filter((item) => !isWork(item));

  queryClient.setQueriesData<CachedWork | null>({ queryKey: knowledgeKeys.details }, (work) =>
    work && isWork(work) ? null : undefined,
  );
  removeCachedItems(queryClient, knowledgeKeys.articleLists, isWork);
  removeCachedItems(queryClient, knowledgeKeys.recipes, isWork);
  for (const queryKey of [knowledgeKeys.bookmarks, knowledgeKeys.searches]) {
    queryClient.setQueriesData<{ id: string }[]>({ queryKey }, (items) => items && omitWork(items));
  }
  queryClient.setQueryData<KnowledgeHub>(
    knowledgeKeys.hub,
    (hub) => hub && { ...hub, featured: omitWork(hub.featured), latest: omitWork(hub.latest) },
  );
  removeCachedPreviews(queryClient, isWork);
}

/** Removes the works by `authorId`. Bookmarks and search results name no author, so they are matched by id. */
export function removeCachedWorksByAuthor(queryClient: QueryClient, authorId: string): void {
  const works = listCachedWorks(queryClient).filter(({ author }) => author?.id === authorId);
  for (const workId of new Set(works.map(({ id }) => id))) removeCachedWork(queryClient, workId);
}

/** Tests whether `query` holds the list of bookmarks or a bookmarked work. */
export function isBookmarkQuery(queryClient: QueryClient, query: Query): boolean {
  if (matchQuery({ queryKey: knowledgeKeys.bookmarks }, query)) return true;
  if (!matchQuery({ queryKey: knowledgeKeys.details }, query)) return false;
  return queryClient.getQueryData<CachedWork | null>(query.queryKey)?.bookmarked === true;
}
