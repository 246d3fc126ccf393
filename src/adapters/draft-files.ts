import { Directory, File, Paths } from 'expo-file-system';

import type { DraftFile } from '@/utils/media/draft-media';

/** Storage for unpublished media that survives a restart. Every path is relative to it. */
export interface DraftFilesAdapter {
  /** Copies the file at `sourceUri` to `path`. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  /** Deletes a copy that the picker or the encoder made, which can still hold a location. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns null when the file is missing. */
  getFileUri(path: string): Promise<string | null>;
  /** Returns a multipart body with the part `file`, or null when the file is missing. */
  createUploadBody(file: DraftFile): Promise<FormData | null>;
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

declare global {
  interface FormData {
    /** React Native streams a part with a `uri` from disk; the DOM types lack this overload. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const DRAFTS_DIRECTORY = 'drafts';

function getFile(path: string): File {
  return new File(Paths.document, DRAFTS_DIRECTORY, path);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Keeps draft files in the document directory, because the system may purge the cache directory. */
export const nativeDraftFiles: DraftFilesAdapter = {
  async storeFile(sourceUri, path) {
    const destination = getFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },

  async deleteTemporaryFile(uri) {
    // A file outside the cache directory is the member's original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    deleteIfExists(new File(uri));
  },

  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async createUploadBody({ path, mimeType }) {
    const file = getFile(path);
    if (!file.exists) return null;
    const body = new FormData();
    body.append('file', { uri: file.uri, name: file.name, type: mimeType });
    return body;
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, DRAFTS_DIRECTORY));
  },
};
