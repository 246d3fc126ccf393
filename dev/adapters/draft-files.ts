import type { DraftFilesAdapter } from '@/adapters/draft-files';

const CACHE_NAME = 'drafts';

// Cache Storage keys are URLs; this origin is never requested.
function getCacheKey(path: string): string {
  return `https://drafts.invalid/${path}`;
}

async function readFile(path: string): Promise<Blob | undefined> {
  const response = await caches.match(getCacheKey(path), { cacheName: CACHE_NAME });
  return response?.blob();
}

/** Keeps draft files in the browser's Cache Storage, which survives a reload. */
export const browserDraftFiles: DraftFilesAdapter = {
  async storeFile(sourceUri, path) {
    const cache = await caches.open(CACHE_NAME);
    const source = await fetch(sourceUri);
    await cache.put(getCacheKey(path), new Response(await source.blob()));
  },

  async deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },

  async getFileUri(path) {
    const blob = await readFile(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async createUploadBody({ path }) {
    const blob = await readFile(path);
    if (!blob) return null;
    const body = new FormData();
    body.append('file', blob);
    return body;
  },

  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(path));
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
