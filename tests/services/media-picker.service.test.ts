import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import { pickDraftMedia } from '@/services/media-picker.service';
import { expireSession, signOut } from '@/stores/session.store';
import { decodeImage, resize, saveAsync } from '@tests/support/image-manipulator-mock';
import { buildAsset, countStoredFiles, storeDraftMedia } from '@tests/support/media';
import { signInTestUser } from '@tests/support/session';

jest.mock('expo-image-manipulator', () => jest.requireActual('@tests/support/image-manipulator-mock'));

function pickAssets(assets: ImagePickerAsset[], limit = 10) {
  jest.mocked(getAdapters().mediaPicker.pickAssets).mockResolvedValue(assets);
  return pickDraftMedia({ source: 'library', types: ['image', 'video'], limit });
}

describe('pickDraftMedia', () => {
  it('re-encodes a small photo as JPEG without enlarging it', async () => {
    await pickAssets([buildAsset({ mimeType: 'image/heic' })]);

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(resize).not.toHaveBeenCalled();
  });

  it('limits the longer edge of a large photo to 2,048 pixels', async () => {
    decodeImage.mockResolvedValueOnce({ width: 3000, height: 4000 });

    await pickAssets([buildAsset()]);

    expect(resize).toHaveBeenCalledWith({ height: 2048 });
  });

  it('gives a video a JPEG poster and a duration in seconds', async () => {
    const { media } = await pickAssets([buildAsset({ type: 'video', duration: 6500 })]);

    expect(media).toMatchObject([{ poster: { mimeType: 'image/jpeg' }, durationSec: 6.5 }]);
  });

  it('deletes the copy that the picker left in the cache directory', async () => {
    const asset = buildAsset();

    await pickAssets([asset]);

    expect(new File(asset.uri).exists).toBe(false);
  });

  it('keeps the other files when one is corrupt', async () => {
    decodeImage.mockRejectedValueOnce(new Error('cannot decode image'));

    const { media, refusal } = await pickAssets([buildAsset(), buildAsset()]);

    expect(media).toHaveLength(1);
    expect(refusal).toMatch(/may be damaged/);
  });

  it('leaves out the files past the limit', async () => {
    const { media, refusal } = await pickAssets([buildAsset(), buildAsset(), buildAsset()], 2);

    expect(media).toHaveLength(2);
    expect(refusal).toBe('1 file was left out. There was only room for 2.');
  });

  it('does not open the picker with a limit of 0', async () => {
    await pickAssets([buildAsset()], 0);

    expect(getAdapters().mediaPicker.pickAssets).not.toHaveBeenCalled();
  });
});

describe('draft files', () => {
  it('are deleted at sign-out', async () => {
    await signInTestUser();
    const video = await storeDraftMedia('video');

    await signOut();

    expect(await countStoredFiles(video)).toBe(0);
  });

  it('stay when the session expires', async () => {
    await signInTestUser();
    const photo = await storeDraftMedia();

    await expireSession();

    expect(await countStoredFiles(photo)).toBe(1);
  });
});
