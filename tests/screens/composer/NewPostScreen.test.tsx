import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getAdapters } from '@/adapters';
import { NewPostScreen } from '@/screens/composer/NewPostScreen';
import { getPostDraft, updatePostDraft } from '@/stores/post-draft.store';
import type { DraftMedia } from '@/utils/media/draft-media';
import { buildAsset, countStoredFiles, storeDraftMedia } from '@tests/support/media';
import { getAccountServices, renderScreen, setOnline } from '@tests/support/render';
import { pressButton, pressControl } from '@tests/support/user-actions';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/support/image-manipulator-mock'));

/** Renders the composer offline, so that a shared post stays in the outbox. */
async function renderComposer(media: DraftMedia[] = []) {
  const result = await renderScreen(<NewPostScreen />);
  await setOnline(false);
  await act(async () => updatePostDraft({ media }));
  return result;
}

function listQueuedPosts() {
  return getAccountServices()
    .outbox.getItems()
    .map((item) => item.payload);
}

describe('NewPostScreen', () => {
  it('queues the picked photo with its caption and returns to Home', async () => {
    const { onNavigate } = await renderComposer();
    jest.mocked(getAdapters().mediaPicker.pickAssets).mockResolvedValue([buildAsset()]);
    await pressButton('Choose from library');
    await fireEventAsync.changeText(screen.getByLabelText('Caption'), ' Week five ');

    await pressButton('Share post');

    expect(listQueuedPosts()).toMatchObject([{ caption: 'Week five', media: [{ type: 'image' }] }]);
    expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' });
  });

  it('asks for a photo or video when the post has none', async () => {
    await renderComposer();

    await pressButton('Share post');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one photo or video.');
    expect(listQueuedPosts()).toEqual([]);
  });

  it('refuses to share a caption of 2,201 characters', async () => {
    await renderComposer([await storeDraftMedia()]);

    await fireEventAsync.changeText(screen.getByLabelText('Caption'), 'a'.repeat(2201));

    expect(screen.getByRole('alert')).toHaveTextContent('Your caption is 1 character too long.');
    expect(screen.getByRole('button', { name: 'Share post' })).toBeDisabled();
  });

  it('offers no more media once the post has ten items', async () => {
    await renderComposer(await Promise.all(Array.from({ length: 10 }, () => storeDraftMedia())));

    expect(screen.getByText(/10 of 10/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add more' })).toBeNull();
  });

  it('reorders media without a drag', async () => {
    const [photo, video] = [await storeDraftMedia(), await storeDraftMedia('video')];
    await renderComposer([photo, video]);

    await pressButton('Options for video 2');
    await pressButton('Move earlier');

    expect(getPostDraft().media).toEqual([video, photo]);
  });

  it('deletes the file of a removed photo', async () => {
    const photo = await storeDraftMedia();
    await renderComposer([photo]);

    await pressButton('Remove photo 1');

    expect(await countStoredFiles(photo)).toBe(0);
  });

  it('starts the next post with the last audience', async () => {
    await renderComposer([await storeDraftMedia()]);
    await pressButton(/Who can see this/);
    await pressControl('radio', /^Buddies/);

    await pressButton('Share post');

    expect(getPostDraft()).toEqual({ media: [], caption: '', audience: 'buddies' });
  });

  it('deletes the draft and its files when the member discards it on leaving', async () => {
    const photo = await storeDraftMedia();
    await renderComposer([photo]);

    await pressButton('Back');
    await pressButton('Discard post');

    expect(getPostDraft().media).toEqual([]);
    expect(await countStoredFiles(photo)).toBe(0);
  });

  it('keeps the draft when the member saves it on leaving', async () => {
    const photo = await storeDraftMedia();
    await renderComposer([photo]);

    await pressButton('Back');
    await pressButton('Save draft');

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
    expect(getPostDraft().media).toEqual([photo]);
  });

  it('leads to Settings when the camera permission is denied', async () => {
    await renderComposer();
    const { mediaPicker, system } = getAdapters();
    jest.mocked(mediaPicker.requestCameraPermission).mockResolvedValue(false);

    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(system.openSettings).toHaveBeenCalled();
    expect(mediaPicker.pickAssets).not.toHaveBeenCalled();
  });
});
