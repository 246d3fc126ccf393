import { randomUUID } from 'expo-crypto';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import { reportError } from '@/adapters/report-error';
import { MAX_UPLOAD_EDGE, UPLOAD_JPEG_QUALITY, VIDEO_EXTENSIONS } from '@/constants/media';
import { registerSignOutCleanup } from '@/stores/session.store';
import { type DraftMedia, listDraftFiles } from '@/utils/media/draft-media';

/** Encodes from pixels, which converts HEIC and drops EXIF data, so small images need it too. */
async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be zero or ignore the orientation; the decoded image's are reliable.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_UPLOAD_EDGE) {
    context.resize(width > height ? { width: MAX_UPLOAD_EDGE } : { height: MAX_UPLOAD_EDGE });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_JPEG_QUALITY });
  // Ten decoded photos would exhaust memory before the garbage collector frees them.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result;
}

/** Deletes the copies at `uris` that the picker or an encoder left in the cache directory. */
export async function deleteTemporaryFiles(uris: string[]): Promise<void> {
  const { draftFiles } = getAdapters();
  await Promise.all(uris.map((uri) => draftFiles.deleteTemporaryFile(uri))).catch(reportError);
}

async function storeImage(sourceUri: string, baseName: string) {
  const { uri, width, height } = await encodeJpeg(sourceUri);
  const file = { path: `${baseName}.jpg`, mimeType: 'image/jpeg' };
  await getAdapters().draftFiles.storeFile(uri, file.path);
  await deleteTemporaryFiles([uri]);
  return { file, width, height };
}

async function storeVideo({ uri, duration, mimeType = 'video/mp4' }: ImagePickerAsset, baseName: string) {
  const { draftFiles, videoPosters } = getAdapters();
  const posterUri = await videoPosters.createPoster(uri);
  const { file: poster, width, height } = await storeImage(posterUri, baseName);
  await deleteTemporaryFiles([posterUri]);
  const file = { path: `${baseName}.${VIDEO_EXTENSIONS[mimeType]}`, mimeType };
  await draftFiles.storeFile(uri, file.path);
  return { file, poster, width, height, durationSec: (duration ?? 0) / 1000 };
}

/** Stores a picked asset as draft files: a resized JPEG, or a video with its poster. */
export async function createDraftMedia(asset: ImagePickerAsset): Promise<DraftMedia> {
  const id = randomUUID();
  return asset.type === 'video'
    ? { id, type: 'video', altText: '', ...(await storeVideo(asset, id)) }
    : { id, type: 'image', altText: '', ...(await storeImage(asset.uri, id)) };
}

/** Deletes the files of `mediaItems`, after they were published or discarded. */
export async function deleteDraftMedia(mediaItems: DraftMedia[]): Promise<void> {
  const { draftFiles } = getAdapters();
  const deletions = mediaItems.flatMap(listDraftFiles).map(({ path }) => draftFiles.deleteFile(path));
  await Promise.all(deletions).catch(reportError);
}

registerSignOutCleanup(() => getAdapters().draftFiles.deleteAllFiles());
