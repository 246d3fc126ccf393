import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import type { MediaType } from '@/dtos';
import { type DraftMedia, listDraftFiles } from '@/utils/media/draft-media';

/** Writes a file into the cache directory, as the picker and the manipulator do, and returns its URI. */
export function createTemporaryFile(): string {
  const file = new File(Paths.cache, randomUUID());
  file.write('content');
  return file.uri;
}

/** Builds what the picker returns for a photo, or for a video if `overrides.type` says so. */
export function buildAsset(overrides: Partial<ImagePickerAsset> = {}): ImagePickerAsset {
  return { uri: createTemporaryFile(), type: 'image', width: 800, height: 600, fileSize: 1000, ...overrides };
}

/** Creates draft media whose files exist. */
export async function storeDraftMedia(type: MediaType = 'image'): Promise<DraftMedia> {
  const id = randomUUID();
  const image = { path: `${id}.jpg`, mimeType: 'image/jpeg' };
  const video = { path: `${id}.mp4`, mimeType: 'video/mp4' };
  const files = type === 'video' ? { file: video, poster: image } : { file: image };
  const media: DraftMedia = { id, type, width: 800, height: 600, altText: '', ...files };
  for (const { path } of listDraftFiles(media)) {
    await getAdapters().draftFiles.storeFile(createTemporaryFile(), path);
  }
  return media;
}

/** Counts the files of `media` that are on the phone. */
export async function countStoredFiles(media: DraftMedia): Promise<number> {
  const { draftFiles } = getAdapters();
  const uris = await Promise.all(listDraftFiles(media).map(({ path }) => draftFiles.getFileUri(path)));
  return uris.filter(Boolean).length;
}
