import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { ArticleSection } from '@/dtos';
import { pagedQueryOptions } from '@/queries/paged';
import { persistedQueryOptions } from '@/queries/persistence';
import { getKnowledgeHub, listArticles, listRecipes, searchKnowledge } from '@/services/knowledge.service';

import { knowledgeKeys } from './knowledge-keys';

/** Loads the Learn tab's content, which stays readable offline. */
export function useKnowledgeHub() {
  return useQuery({
    queryKey: knowledgeKeys.hub,
    queryFn: ({ signal }) => getKnowledgeHub(signal),
    ...persistedQueryOptions,
  });
}

/** Loads one section, or all plain articles; the first page stays readable offline. */
export function useArticles(section?: ArticleSection) {
  return useInfiniteQuery(
    pagedQueryOptions({
      queryKey: knowledgeKeys.articles(section),
      fetchPage: (cursor, signal) => listArticles(section, cursor, signal),
      isPersisted: true,
    }),
  );
}

/** Loads the recipes; the first page stays readable offline. */
export function useRecipes() {
  return useInfiniteQuery(
    pagedQueryOptions({ queryKey: knowledgeKeys.recipes, fetchPage: listRecipes, isPersisted: true }),
  );
}

/** Searches for a non-empty `query`, and keeps the previous results until the new ones arrive. */
export function useKnowledgeSearch(query: string) {
  return useQuery({
    queryKey: knowledgeKeys.search(query),
    queryFn: ({ signal }) => searchKnowledge(query, signal),
    placeholderData: keepPreviousData,
  });
}
