import type { QueryClient } from '@tanstack/react-query';

import { isBookmarkQuery } from '@/queries/knowledge/knowledge-cache';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { flattenPages, pagedQueryOptions, removeCachedItems } from '@/queries/paged';
import { createQueryPersistence, persistedQueryOptions } from '@/queries/persistence';
import { createQueryClient } from '@/queries/query-client';
import { getMe } from '@/stores/session.store';
import { buildPage } from '@tests/support/fixtures';
import { signInTestUser } from '@tests/support/session';

const listOptions = pagedQueryOptions({
  queryKey: ['letters'],
  fetchPage: async (cursor) => (cursor ? buildPage(['c']) : buildPage(['a', 'b'], 'second-page')),
  isPersisted: true,
});

/** Creates a query client from storage, as a launch of the app does. */
async function launchClient() {
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient, getMe().id, isBookmarkQuery);
  await persistence.restore();
  persistence.subscribe();
  return queryClient;
}

function fetchPersistedText(queryClient: QueryClient, key: string, text: string) {
  return queryClient.fetchQuery({ queryKey: [key], queryFn: () => text, ...persistedQueryOptions });
}

beforeEach(() => signInTestUser());

it('restores a persisted query before any request', async () => {
  await fetchPersistedText(await launchClient(), 'article', 'Stored');

  expect((await launchClient()).getQueryData(['article'])).toBe('Stored');
});

it('fetches a restored query again when it is used', async () => {
  await fetchPersistedText(await launchClient(), 'article', 'Stored');

  expect(await fetchPersistedText(await launchClient(), 'article', 'Fresh')).toBe('Fresh');
});

it('does not store a query that has not opted in', async () => {
  await (await launchClient()).fetchQuery({ queryKey: ['search'], queryFn: () => 'Result' });

  expect((await launchClient()).getQueryData(['search'])).toBeUndefined();
});

it('stores only the first page of a list', async () => {
  await (await launchClient()).fetchInfiniteQuery({ ...listOptions, pages: 2 });

  expect(flattenPages((await launchClient()).getQueryData(listOptions.queryKey))).toEqual(['a', 'b']);
});

it('stores a removal from a restored list that no screen has opened', async () => {
  await (await launchClient()).fetchInfiniteQuery(listOptions);

  removeCachedItems(await launchClient(), listOptions.queryKey, (letter) => letter === 'a');

  expect(flattenPages((await launchClient()).getQueryData(listOptions.queryKey))).toEqual(['b']);
});

it('deletes the record of a removed query', async () => {
  const queryClient = await launchClient();
  await fetchPersistedText(queryClient, 'article', 'Stored');

  queryClient.removeQueries({ queryKey: ['article'] });

  expect((await launchClient()).getQueryData(['article'])).toBeUndefined();
});

it('deletes the record of a query that outgrows the record limit', async () => {
  const queryClient = await launchClient();
  await fetchPersistedText(queryClient, 'article', 'Stored');

  queryClient.setQueryData(['article'], 'x'.repeat(300_000));

  expect((await launchClient()).getQueryData(['article'])).toBeUndefined();
});

it('evicts the oldest record when the cache is full', async () => {
  const queryClient = await launchClient();
  const keys = ['1', '2', '3', '4', '5', '6', '7', '8'];
  for (const key of keys) await fetchPersistedText(queryClient, key, 'x'.repeat(200_000));

  const restoredClient = await launchClient();

  expect(keys.filter((key) => !restoredClient.getQueryData([key]))).toEqual(['1']);
});

it.each([
  ['a bookmarked article', knowledgeKeys.detail('article', 'id'), { bookmarked: true }],
  ['the list of bookmarks', knowledgeKeys.bookmarks, []],
])('keeps %s when newer records fill the cache', async (_name, queryKey, data) => {
  const queryClient = await launchClient();
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, ...persistedQueryOptions });

  for (const key of '12345678') await fetchPersistedText(queryClient, key, 'x'.repeat(200_000));

  expect((await launchClient()).getQueryData(queryKey)).toEqual(data);
});
