import { act, screen, userEvent } from '@testing-library/react-native';

import { PendingPosts } from '@/components/composer/PendingPosts';
import { getPostDraft, updatePostDraft } from '@/stores/post-draft.store';
import { countStoredFiles, storeDraftMedia } from '@tests/support/media';
import { createRefusal, mockApi } from '@tests/support/mock-api';
import { getAccountServices, renderScreen } from '@tests/support/render';

async function renderFailedPost() {
  const uploadRequests = mockApi.post('/media', createRefusal(415, { message: 'We can’t use this file.' }));
  const { onNavigate } = await renderScreen(<PendingPosts />);
  const photo = await storeDraftMedia();
  await act(async () =>
    getAccountServices().outbox.enqueue('post', {
      media: [photo],
      caption: 'Week five',
      audience: 'buddies',
    }),
  );
  await screen.findByRole('alert');
  return { photo, uploadRequests, onNavigate };
}

describe('PendingPosts', () => {
  it('shows why a post failed', async () => {
    await renderFailedPost();

    expect(screen.getByRole('alert')).toHaveTextContent('Not shared. We can’t use this file.');
  });

  it('uploads again on Retry', async () => {
    const { uploadRequests } = await renderFailedPost();

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(uploadRequests).toHaveBeenCalledTimes(2);
  });

  it('moves a failed post with its files back into the composer on Edit', async () => {
    const { photo, onNavigate } = await renderFailedPost();

    await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(onNavigate).toHaveBeenCalledWith('NewPost', undefined);
    expect(getPostDraft()).toEqual({ media: [photo], caption: 'Week five', audience: 'buddies' });
    expect(getAccountServices().outbox.getItems()).toEqual([]);
    expect(await countStoredFiles(photo)).toBe(1);
  });

  it('asks before Edit replaces another draft', async () => {
    await renderFailedPost();
    updatePostDraft({ caption: 'Another post' });

    await userEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(await screen.findByText('Replace your draft?')).toBeOnTheScreen();
    expect(getPostDraft().caption).toBe('Another post');
  });
});
