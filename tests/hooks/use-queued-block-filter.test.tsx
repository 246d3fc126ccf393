import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useQueuedBlockFilter } from '@/hooks/use-queued-block-filter';
import { flattenPages } from '@/queries/paged';
import { useFeedPosts } from '@/queries/post/use-post-lists';
import { buildPage } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';

function FeedCaptions({ onRender }: { onRender: (captions: string) => void }) {
  useQueuedBlockFilter();
  const posts = flattenPages(useFeedPosts('personalised').data);
  const captions = posts.map(({ caption }) => caption).join();
  onRender(captions);
  return <Text>{captions}</Text>;
}

it('never renders a blocked member’s post from a refetch that precedes the queued block', async () => {
  const blockedPost = buildPost({ caption: 'Blocked' });
  const onRender = jest.fn();
  mockApi.get('/feeds/{feed}', buildPage([buildPost({ caption: 'Earlier' })]));
  await renderScreen(<FeedCaptions onRender={onRender} />);
  await screen.findByText('Earlier');
  const { outbox, queryClient } = getAccountServices();
  await act(() => outbox.enqueue('block', blockedPost.author));

  mockApi.get('/feeds/{feed}', buildPage([blockedPost, buildPost({ caption: 'Later' })]));
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Later')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalledWith(expect.stringContaining('Blocked'));
});
