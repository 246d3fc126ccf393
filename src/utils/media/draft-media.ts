import type { MediaType } from '@/dtos';

/** A file in the app's own storage that has not been published yet. */
export interface DraftFile {
  /** Relative to the drafts directory, because the iOS container path changes on update. */
  path: string;
  mimeType: string;
}

/** A photo or video that is ready for upload. */
export interface DraftMedia {
  id: string;
  type: MediaType;
  file: DraftFile;
  /** A still frame; only videos have one. */
  poster?: DraftFile;
  width: number;
  height: number;
  durationSec?: number;
  altText: string;
}

/** Returns the files of `media` in upload order. */
export function listDraftFiles(media: DraftMedia): DraftFile[] {
  return media.poster ? [media.poster, media.file] : [media.file];
}

/** Returns the image file that represents `media`. */
export function getPreviewFile(media: DraftMedia): DraftFile {
  return media.poster ?? media.file;
}
