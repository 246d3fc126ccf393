import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Me, Post, PostPage } from '@/dtos';
import { flattenPages } from '@/queries/paged';
import { postKeys } from '@/queries/post/post-keys';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage, buildUserSummary } from '@tests/support/fixtures';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton } from '@tests/support/user-actions';

async function renderFeed(posts: Post[], user?: Me) {
  mockApi.get('/feeds/{feed}', buildPage(posts));
  await renderScreen(<HomeScreen />, { user });
  await screen.findByText(posts[0].caption);
}

/** Serves posts captioned `newestNumber` down to 1, in pages of 20 with keyset cursors. */
function mockNumberedFeed(newestNumber: number) {
  mockApi.get('/feeds/{feed}', ({ query }) => {
    const firstNumber = Number(query?.cursor ?? newestNumber);
    const numbers = Array.from({ length: Math.min(firstNumber, 20) }, (_, index) => firstNumber - index);
    const posts = numbers.map((number) => buildPost({ id: `${number}`, caption: `Post ${number}` }));
    return buildPage(posts, firstNumber > 20 ? `${firstNumber - 20}` : null);
  });
}

function getCachedPosts(): Post[] {
  return flattenPages<Post>(getAccountServices().queryClient.getQueryData(postKeys.feed('personalised')));
}

async function startRefetch() {
  await act(async () => void getAccountServices().queryClient.refetchQueries({ queryKey: postKeys.lists }));
}

it.each([
  ['For you', 'Nothing here yet'],
  ['Buddies', 'No buddy posts yet'],
  ['Creators', 'No creator posts yet'],
])('explains an empty "%s" feed', async (label, expectedTitle) => {
  mockApi.get('/feeds/{feed}', buildPage([]));
  await renderScreen(<HomeScreen />);

  await userEvent.press(screen.getByText(label));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('pages without a gap or repeat after 50 posts arrived since the cached page', async () => {
  mockNumberedFeed(20);
  await renderScreen(<HomeScreen />);
  await screen.findByText('Post 20');
  mockNumberedFeed(70);

  await startRefetch();
  await screen.findByText('Post 70');
  await waitFor(() => {
    fireEvent(screen.getByText('Post 70'), 'endReached');
    expect(getCachedPosts()).toHaveLength(70);
  });

  expect(getCachedPosts().map(({ id }) => Number(id))).toEqual(
    Array.from({ length: 70 }, (_, index) => 70 - index),
  );
});

it('counts a like at once while offline', async () => {
  await renderFeed([buildPost({ likeCount: 4 })]);
  await setOnline(false);

  await pressButton('Like');

  expect(await screen.findByRole('button', { name: '5 likes' })).toBeOnTheScreen();
});

it('keeps a like when an older feed response arrives after it', async () => {
  const post = buildPost();
  await renderFeed([post]);
  const staleResponse = createDeferred<PostPage>();
  mockApi.get('/feeds/{feed}', () => staleResponse.promise);
  mockApi.put('/posts/{id}/like', { liked: true, likeCount: 1 });
  await startRefetch();

  await pressButton('Like');
  await act(async () => staleResponse.resolve(buildPage([post])));

  await waitFor(() => expect(getAccountServices().outbox.getItems()).toEqual([]));
  expect(getCachedPosts()).toMatchObject([{ liked: true, likeCount: 1 }]);
});

it('removes a post that turns out to be gone when it is liked', async () => {
  await renderFeed([buildPost()]);
  mockApi.put('/posts/{id}/like', createRefusal(404));

  await pressButton('Like');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

it('removes the posts of a blocked member from storage while offline', async () => {
  await renderFeed([buildPost({ caption: 'Unwelcome' })]);
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await readStorage()).toContain('Unwelcome'));
  await setOnline(false);

  await pressButton('Post options');
  await pressButton('Block @jonas');
  await pressButton('Block');

  await waitFor(async () => expect(await readStorage()).not.toContain('Unwelcome'));
});

it('deletes an own post after confirmation', async () => {
  const me = buildMe();
  await renderFeed([buildPost({ author: buildUserSummary({ id: me.id }) })], me);
  mockApi.delete('/posts/{id}', undefined);

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
