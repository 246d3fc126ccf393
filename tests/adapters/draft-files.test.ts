import { File, Paths } from 'expo-file-system';

import { nativeDraftFiles } from '@/adapters/draft-files';
import { createTemporaryFile } from '@tests/support/media';

describe('nativeDraftFiles', () => {
  it('stores a file in the document directory', async () => {
    await nativeDraftFiles.storeFile(createTemporaryFile(), 'stored.jpg');

    expect(await nativeDraftFiles.getFileUri('stored.jpg')).toBe(`${Paths.document.uri}drafts/stored.jpg`);
  });

  it('does not treat a file outside the cache directory as temporary', async () => {
    const source = new File(Paths.document, 'original.mp4');
    source.write('content');

    await nativeDraftFiles.deleteTemporaryFile(source.uri);

    expect(source.exists).toBe(true);
  });

  it('returns no URI for a missing file', async () => {
    expect(await nativeDraftFiles.getFileUri('missing.jpg')).toBeNull();
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(nativeDraftFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
  });
});
