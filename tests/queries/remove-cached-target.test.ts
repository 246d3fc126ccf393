import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ContentCard, ReportTargetKind } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { commentKeys } from '@/queries/comment/comment-keys';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { removeCachedTarget } from '@/queries/moderation/remove-cached-target';
import { notificationKeys } from '@/queries/notification/notification-keys';
import { postKeys } from '@/queries/post/post-keys';
import { productKeys } from '@/queries/product/product-cache';
import { spotKeys } from '@/queries/spot/spot-keys';
import { storyKeys } from '@/queries/story/story-keys';
import { buildPage, buildPagedData } from '@tests/support/fixtures';

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

it.each<[ReportTargetKind, QueryKey, (items: object[]) => unknown]>([
  ['post', postKeys.feed('buddies'), buildPagedData],
  ['comment', commentKeys.byPost('post'), buildPagedData],
  ['story', storyKeys.byUser('user'), buildPagedData],
  ['message', chatKeys.thread('chat'), buildPage],
  ['message', chatKeys.history('chat'), buildPagedData],
  ['spot', spotKeys.lists, buildPagedData],
  ['spot', spotKeys.markerSets, (pins) => ({ pins, clusters: [] })],
  ['product', productKeys.byBrand('brand'), buildPagedData],
  ['article', knowledgeKeys.articles(), buildPagedData],
  ['article', knowledgeKeys.hub, (items) => ({ featured: items, latest: items })],
  ['article', knowledgeKeys.search('soil'), (items) => items],
  ['recipe', knowledgeKeys.recipes, buildPagedData],
  ['recipe', knowledgeKeys.bookmarks, (items) => items],
])('removes only the reported %s from %j', (kind, queryKey, buildData) => {
  queryClient.setQueryData(queryKey, buildData([{ id: 'reported' }, { id: 'other' }]));

  removeCachedTarget(queryClient, { kind, id: 'reported' });

  expect(queryClient.getQueryData(queryKey)).toEqual(buildData([{ id: 'other' }]));
});

it.each<[QueryKey, (card: ContentCard) => unknown]>([
  [chatKeys.thread('chat'), (card) => buildPage([{ card }])],
  [chatKeys.history('chat'), (card) => buildPagedData([{ card }])],
  [chatKeys.list('all', ''), (card) => buildPagedData([{ lastMessage: { card } }])],
  [storyKeys.byUser('user'), (sharedRef) => buildPagedData([{ sharedRef }])],
  [notificationKeys.list(undefined), (target) => buildPagedData([{ target }])],
])('removes the preview of a reported post from %j', (queryKey, buildData) => {
  const target = { kind: 'post', id: 'reported' } as const;
  const preview = { title: 'Week five', detail: 'Jonas', promoted: false };
  queryClient.setQueryData(queryKey, buildData({ ...target, preview }));

  removeCachedTarget(queryClient, target);

  expect(queryClient.getQueryData(queryKey)).toEqual(buildData(target));
});

it('removes the name of a reported spot from its posts', () => {
  const queryKey = postKeys.feed('buddies');
  queryClient.setQueryData(queryKey, buildPagedData([{ spotId: 'reported', spotName: 'Sunset jetty' }]));

  removeCachedTarget(queryClient, { kind: 'spot', id: 'reported' });

  expect(queryClient.getQueryData(queryKey)).toEqual(buildPagedData([{ spotUnavailable: true }]));
});
