import '@tests/support/list-layout-mock';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Post } from '@/dtos';
import { usePostLike } from '@/hooks/post/use-post-like';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { buildJournalEntry, FakeJournalServer } from '@tests/support/journal';
import { mockApi, resetMockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';

// Each render of a card calls this hook, so its calls identify the cards that rendered.
jest.mock('@/hooks/post/use-post-like', () => ({
  usePostLike: jest.fn(jest.requireActual('@/hooks/post/use-post-like').usePostLike),
}));

const MAX_MOUNTED_ROW_COUNT = 100;

function mockFeed(postCount: number): Post[] {
  const posts = Array.from({ length: postCount }, (_, index) => buildPost({ caption: `Post ${index}` }));
  mockApi.get('/feeds/{feed}', buildPage(posts));
  return posts;
}

it('re-renders only the liked card', async () => {
  const [, likedPost] = mockFeed(3);
  mockApi.put('/posts/{id}/like', { liked: true, likeCount: 7 });
  await renderScreen(<HomeScreen />);
  await screen.findByText('Post 2');
  jest.mocked(usePostLike).mockClear();

  await userEvent.press(screen.getAllByRole('button', { name: 'Like' })[1]);
  await screen.findByRole('button', { name: '7 likes' });
  await waitFor(() => expect(getAccountServices().outbox.getItems()).toEqual([]));

  const renderedIds = jest.mocked(usePostLike).mock.calls.map(([post]) => post.id);
  expect(new Set(renderedIds)).toEqual(new Set([likedPost.id]));
});

it('mounts only the first of 1,000 loaded posts', async () => {
  mockFeed(1_000);

  await renderScreen(<HomeScreen />);

  expect((await screen.findAllByText(/^Post \d+$/)).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('mounts only the newest of 5,000 journal entries', async () => {
  new FakeJournalServer(
    Array.from({ length: 5_000 }, (_, index) => buildJournalEntry({ note: `Note ${index}` })),
  );

  await renderScreen(<JournalScreen />);

  expect((await screen.findAllByText(/^Note \d+$/)).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

it('shows the stored feed at the next launch, before any response', async () => {
  const user = buildMe();
  mockFeed(1);
  await renderScreen(<HomeScreen />, { user });
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('feed')),
  );
  await screen.unmountAsync();
  resetMockApi();

  await renderScreen(<HomeScreen />, { user });

  expect(await screen.findByText('Post 0')).toBeOnTheScreen();
});
