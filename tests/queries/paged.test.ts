import { flattenPages, pagedQueryOptions, prependCachedItem, updateCachedItems } from '@/queries/paged';
import { createQueryClient } from '@/queries/query-client';
import { buildPage } from '@tests/support/fixtures';

const listOptions = pagedQueryOptions({
  queryKey: ['items', 'all'],
  fetchPage: async (cursor) => (cursor ? buildPage([{ id: 'b' }]) : buildPage([{ id: 'a' }], 'second-page')),
});

async function loadList() {
  const queryClient = createQueryClient();
  await queryClient.fetchInfiniteQuery({ ...listOptions, pages: 2 });
  const listIds = () =>
    flattenPages<{ id: string }>(queryClient.getQueryData(listOptions.queryKey)).map(({ id }) => id);
  return { queryClient, listIds };
}

it('updates the items of every page under a key prefix', async () => {
  const { queryClient, listIds } = await loadList();

  updateCachedItems<{ id: string }>(queryClient, ['items'], ({ id }) => ({ id: id.toUpperCase() }));

  expect(listIds()).toEqual(['A', 'B']);
});

it('lists a prepended item once when a later page already holds it', async () => {
  const { queryClient, listIds } = await loadList();

  prependCachedItem(queryClient, ['items'], { id: 'b' });

  expect(listIds()).toEqual(['b', 'a']);
});

it('keeps an invalidated list invalidated after a local edit', async () => {
  const { queryClient } = await loadList();
  await queryClient.invalidateQueries();

  prependCachedItem(queryClient, ['items'], { id: 'c' });

  expect(queryClient.getQueryState(listOptions.queryKey)?.isInvalidated).toBe(true);
});
