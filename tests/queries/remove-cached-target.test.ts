import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ReportTargetKind } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { commentKeys } from '@/queries/comment/comment-keys';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { removeCachedTarget } from '@/queries/moderation/remove-cached-target';
import { postKeys } from '@/queries/post/post-keys';
import { productKeys } from '@/queries/product/product-cache';
import { spotKeys } from '@/queries/spot/spot-keys';
import { storyKeys } from '@/queries/story/story-keys';
import { buildPage } from '@tests/support/fixtures';

const buildPages = (items: object[]) => ({ pages: [buildPage(items)], pageParams: [null] });

it.each<[ReportTargetKind, QueryKey, (items: object[]) => unknown]>([
  ['post', postKeys.feed('buddies'), buildPages],
  ['comment', commentKeys.byPost('post'), buildPages],
  ['story', storyKeys.byUser('user'), buildPages],
  ['message', chatKeys.thread('chat'), buildPage],
  ['message', chatKeys.history('chat'), buildPages],
  ['spot', spotKeys.lists, buildPages],
  ['spot', spotKeys.markerSets, (pins) => ({ pins, clusters: [] })],
  ['product', productKeys.byBrand('brand'), buildPages],
  ['article', knowledgeKeys.articles(), buildPages],
  ['article', knowledgeKeys.hub, (items) => ({ featured: items, latest: items })],
  ['article', knowledgeKeys.search('soil'), buildPage],
  ['recipe', knowledgeKeys.recipes, buildPages],
  ['recipe', knowledgeKeys.bookmarks, (items) => items],
])('removes only the reported %s from %j', (kind, queryKey, buildData) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, buildData([{ id: 'reported' }, { id: 'other' }]));

  removeCachedTarget(queryClient, { kind, id: 'reported' });

  expect(queryClient.getQueryData(queryKey)).toEqual(buildData([{ id: 'other' }]));
});
