import { act, screen } from '@testing-library/react-native';

import { FollowButton } from '@/components/people/FollowButton';
import { Button, Text } from '@/components/ui';
import type { Page, Post } from '@/dtos';
import { flattenPages } from '@/queries/paged';
import { useDeletePost } from '@/queries/post/use-delete-post';
import { useFeedPosts } from '@/queries/post/use-post-lists';
import { useUpdateProfile } from '@/queries/profile/use-update-profile';
import { useStoryRail } from '@/queries/story/use-stories';
import { createDeferred } from '@tests/support/deferred';
import { buildMe, buildPage } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildPerson } from '@tests/support/people-fixtures';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';
import { buildRailEntry } from '@tests/support/story-fixtures';
import { pressButton } from '@tests/support/user-actions';

function Feed() {
  const posts = flattenPages(useFeedPosts('personalised').data);
  const deletion = useDeletePost();
  const profileUpdate = useUpdateProfile();
  return (
    <>
      <Text>{posts.map(({ caption }) => caption).join() || 'No posts'}</Text>
      <Button label="Delete" onPress={() => deletion.mutate(posts[0].id)} />
      <Button label="Change avatar" onPress={() => profileUpdate.mutate({ avatarKey: 'key' })} />
    </>
  );
}

function RailWithFollowButton() {
  const { data } = useStoryRail();
  return (
    <>
      {data && <Text>{flattenPages(data).length} in the rail</Text>}
      <FollowButton person={buildPerson()} />
    </>
  );
}

async function renderFeed(post: Post) {
  mockApi.get('/feeds/{feed}', buildPage([post]));
  await renderScreen(<Feed />);
  await screen.findByText(post.caption);
}

it('keeps a deleted post out of a refetch that began before the deletion', async () => {
  const post = buildPost({ caption: 'Deleted' });
  await renderFeed(post);
  const refetch = createDeferred<Page<Post>>();
  mockApi.get('/feeds/{feed}', () => refetch.promise);
  mockApi.delete('/posts/{id}', undefined);
  await act(async () => void getAccountServices().queryClient.invalidateQueries());
  await pressButton('Delete');
  await screen.findByText('No posts');

  await act(async () => refetch.resolve(buildPage([post, buildPost({ caption: 'Other' })])));

  expect(await screen.findByText(/Other/)).not.toHaveTextContent(/Deleted/);
});

it('reloads the feed after the avatar has changed', async () => {
  await renderFeed(buildPost({ caption: 'Cached' }));
  mockApi.patch('/me', buildMe());
  mockApi.get('/feeds/{feed}', buildPage([buildPost({ caption: 'Reloaded' })]));

  await pressButton('Change avatar');

  expect(await screen.findByText('Reloaded')).toBeOnTheScreen();
});

it('reloads the story rail after a follow', async () => {
  mockApi.get('/stories/rail', buildPage([]));
  mockApi.put('/users/{id}/follow', { following: true, buddy: 'none' });
  await renderScreen(<RailWithFollowButton />);
  await screen.findByText('0 in the rail');
  mockApi.get('/stories/rail', buildPage([buildRailEntry('jonas')]));

  await pressButton('Follow');

  expect(await screen.findByText('1 in the rail')).toBeOnTheScreen();
});
