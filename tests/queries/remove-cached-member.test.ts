import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ContentCard, UserSummary } from '@/dtos';
import { chatKeys } from '@/queries/chat/chat-keys';
import { knowledgeKeys } from '@/queries/knowledge/knowledge-keys';
import { removeCachedMember } from '@/queries/people/remove-cached-member';
import { quizKeys } from '@/queries/quiz/quiz-keys';
import { spotKeys } from '@/queries/spot/spot-keys';
import { storyKeys } from '@/queries/story/story-keys';
import { createArticleListing } from '@/utils/knowledge/work-listing';
import { buildMessage, buildThread } from '@tests/support/chat-fixtures';
import { buildPagedData, buildUserSummary } from '@tests/support/fixtures';
import { buildArticle } from '@tests/support/knowledge-fixtures';
import { buildSpot } from '@tests/support/spot-fixtures';
import { buildStory } from '@tests/support/story-fixtures';

const blockedUser = buildUserSummary();
const otherUser = buildUserSummary();
const message = buildMessage(1, { sender: otherUser });
const story = buildStory({ author: otherUser });

const buildWorks = (authors: UserSummary[]) => authors.map((author) => ({ id: author.id, author }));

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

it.each<[QueryKey, (users: UserSummary[]) => unknown]>([
  [quizKeys.leaderboard('weekly'), (users) => ({ items: users.map((user) => ({ user })) })],
  [knowledgeKeys.articles(), (users) => buildPagedData(buildWorks(users))],
  [knowledgeKeys.recipes, (users) => buildPagedData(buildWorks(users))],
  [knowledgeKeys.hub, (users) => ({ featured: buildWorks(users), latest: buildWorks(users) })],
  [spotKeys.list({}), (users) => buildPagedData(users.map((creator) => ({ id: creator.id, creator })))],
  [spotKeys.markerSets, (users) => ({ pins: users.map(({ id }) => ({ id, creatorId: id })) })],
])('removes only the blocked member from %j', (queryKey, buildData) => {
  queryClient.setQueryData(queryKey, buildData([blockedUser, otherUser]));

  removeCachedMember(queryClient, blockedUser);

  expect(queryClient.getQueryData(queryKey)).toEqual(buildData([otherUser]));
});

it.each<[QueryKey, (card: ContentCard) => unknown]>([
  [chatKeys.thread('chat'), (card) => buildThread([{ ...message, card }])],
  [storyKeys.byUser(otherUser.id), (sharedRef) => buildPagedData([{ ...story, sharedRef }])],
])('removes the preview of a post by the blocked member from %j', (queryKey, buildData) => {
  const preview = { title: 'Week five', detail: 'Jonas', promoted: false, authorId: blockedUser.id };
  queryClient.setQueryData(queryKey, buildData({ kind: 'post', id: 'post', preview }));

  removeCachedMember(queryClient, blockedUser);

  expect(queryClient.getQueryData(queryKey)).toEqual(buildData({ kind: 'post', id: 'post' }));
});

it('removes the bookmark of an article by the blocked member', () => {
  const article = buildArticle({ author: blockedUser });
  queryClient.setQueryData(knowledgeKeys.detail('article', article.id), article);
  queryClient.setQueryData(knowledgeKeys.bookmarks, [createArticleListing(article)]);

  removeCachedMember(queryClient, blockedUser);

  expect(queryClient.getQueryData(knowledgeKeys.bookmarks)).toEqual([]);
});

it('removes the details of a spot that the blocked member created', () => {
  const spot = buildSpot({ creator: blockedUser });
  queryClient.setQueryData(spotKeys.detail(spot.id), spot);

  removeCachedMember(queryClient, blockedUser);

  expect(queryClient.getQueryData(spotKeys.detail(spot.id))).toBeNull();
});
