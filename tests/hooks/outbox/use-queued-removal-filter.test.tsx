import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useQueuedRemovalFilter } from '@/hooks/outbox/use-queued-removal-filter';
import { flattenPages } from '@/queries/paged';
import { useFeedPosts } from '@/queries/post/use-post-lists';
import { buildPage } from '@tests/support/fixtures';
import { mockApi } from '@tests/support/mock-api';
import { buildPost } from '@tests/support/post-fixtures';
import { getAccountServices, renderScreen } from '@tests/support/render';

function FeedCaptions({ onRender }: { onRender: (captions: string) => void }) {
  useQueuedRemovalFilter();
  const posts = flattenPages(useFeedPosts('personalised').data);
  const captions = posts.map(({ caption }) => caption).join();
  onRender(captions);
  return <Text>{captions}</Text>;
}

it.each(['block', 'report'] as const)(
  'never renders a post from a refetch that precedes its queued %s',
  async (kind) => {
    const hiddenPost = buildPost({ caption: 'Hidden' });
    const onRender = jest.fn();
    mockApi.get('/feeds/{feed}', buildPage([buildPost({ caption: 'Earlier' })]));
    await renderScreen(<FeedCaptions onRender={onRender} />);
    await screen.findByText('Earlier');
    const { outbox, queryClient } = getAccountServices();
    const report = { target: { kind: 'post', id: hiddenPost.id }, reason: 'spam' } as const;
    await act(async () =>
      kind === 'block' ? outbox.enqueue(kind, hiddenPost.author) : outbox.enqueue(kind, { report }),
    );

    mockApi.get('/feeds/{feed}', buildPage([hiddenPost, buildPost({ caption: 'Later' })]));
    await act(async () => queryClient.invalidateQueries());

    expect(await screen.findByText('Later')).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalledWith(expect.stringContaining('Hidden'));
  },
);
