import type { ArticleSection, WorkKind } from '@/dtos';

/** Query keys of the knowledge area. */
export const knowledgeKeys = {
  all: ['knowledge'] as const,
  hub: ['knowledge', 'hub'] as const,
  recipes: ['knowledge', 'recipes'] as const,
  terpenes: ['knowledge', 'terpenes'] as const,
  cannabinoids: ['knowledge', 'cannabinoids'] as const,
  bookmarks: ['knowledge', 'bookmarks'] as const,
  articleLists: ['knowledge', 'articles'] as const,
  searches: ['knowledge', 'search'] as const,
  details: ['knowledge', 'detail'] as const,
  detail: (kind: WorkKind, id: string) => [...knowledgeKeys.details, kind, id] as const,
  articles: (section?: ArticleSection) => [...knowledgeKeys.articleLists, section ?? 'all'] as const,
  search: (query: string) => [...knowledgeKeys.searches, query] as const,
};
