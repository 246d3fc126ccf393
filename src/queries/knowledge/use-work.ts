import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Recipe } from '@/dtos';
import { flattenPages, type PagedData } from '@/queries/paged';
import { persistedQueryOptions } from '@/queries/persistence';
import { convertNotFoundToNull } from '@/services/api-error';
import { getArticle, getRecipe } from '@/services/knowledge.service';

import { knowledgeKeys } from './knowledge-keys';

/** Loads an article and keeps it readable offline; `data` is null once it is unpublished. */
export function useArticle(articleId: string) {
  return useQuery({
    queryKey: knowledgeKeys.detail('article', articleId),
    queryFn: ({ signal }) => getArticle(articleId, signal).catch(convertNotFoundToNull),
    ...persistedQueryOptions,
  });
}

/** Loads a recipe, starting from the list's copy, and keeps it readable offline; `data` is null once it is unpublished. */
export function useRecipe(recipeId: string) {
  const queryClient = useQueryClient();
  return useQuery<Recipe | null>({
    queryKey: knowledgeKeys.detail('recipe', recipeId),
    queryFn: ({ signal }) => getRecipe(recipeId, signal).catch(convertNotFoundToNull),
    initialData: () =>
      flattenPages(queryClient.getQueryData<PagedData<Recipe>>(knowledgeKeys.recipes)).find(
        ({ id }) => id === recipeId,
      ),
    initialDataUpdatedAt: 0,
    ...persistedQueryOptions,
  });
}
