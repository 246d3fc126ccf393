import type { ArticleSection, Bookmark, WorkKind } from '@/dtos';

import { api } from './api';

/** Returns the featured and latest articles and the active safety alerts. */
export function getKnowledgeHub(signal?: AbortSignal) {
  return api.get('/knowledge/hub', { signal });
}

/** Returns the best matches for `query` in the whole knowledge area. */
export async function searchKnowledge(query: string, signal?: AbortSignal) {
  return (await api.get('/knowledge/search', { query: { query }, signal })).items;
}

/** Returns a page of one section, or of all plain articles without `section`. */
export function listArticles(section?: ArticleSection, cursor?: string, signal?: AbortSignal) {
  return api.get('/articles', { query: { section, cursor }, signal });
}

/** Returns a published article, myth check or episode. */
export function getArticle(articleId: string, signal?: AbortSignal) {
  return api.get('/articles/{id}', { path: { id: articleId }, signal });
}

/** Returns a page of recipes, newest first. */
export function listRecipes(cursor?: string, signal?: AbortSignal) {
  return api.get('/recipes', { query: { cursor }, signal });
}

/** Returns a published recipe. */
export function getRecipe(recipeId: string, signal?: AbortSignal) {
  return api.get('/recipes/{id}', { path: { id: recipeId }, signal });
}

/** Returns every terpene in the order of the aroma wheel. */
export async function listTerpenes(signal?: AbortSignal) {
  return (await api.get('/terpenes', { signal })).items;
}

/** Returns every cannabinoid. */
export async function listCannabinoids(signal?: AbortSignal) {
  return (await api.get('/cannabinoids', { signal })).items;
}

/** Returns the own bookmarks from `cursor` to the last page, newest first, with their full content. */
export async function listAllBookmarks(signal?: AbortSignal, cursor?: string): Promise<Bookmark[]> {
  const { items, nextCursor } = await api.get('/bookmarks', { query: { cursor }, signal });
  return nextCursor ? [...items, ...(await listAllBookmarks(signal, nextCursor))] : items;
}

/** Bookmarks an article or recipe; a repeat changes nothing. */
export function addBookmark(kind: WorkKind, id: string, signal?: AbortSignal) {
  return api.put('/bookmarks/{kind}/{id}', { path: { kind, id }, signal });
}

/** Removes a bookmark if there is one. */
export function removeBookmark(kind: WorkKind, id: string, signal?: AbortSignal) {
  return api.delete('/bookmarks/{kind}/{id}', { path: { kind, id }, signal });
}
