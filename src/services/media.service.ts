import { getAdapters } from '@/adapters';
import { UPLOAD_IDLE_TIMEOUT_MS } from '@/constants/media';
import type { Media } from '@/dtos';
import type { DraftFile } from '@/utils/media/draft-media';

import { api } from './api';
import { UserFacingError } from './api-error';
import { createNoResponseError } from './request-errors';

const MISSING_FILE_MESSAGE = 'A photo or video is no longer on this phone. Please add it again.';

interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent fraction of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Uploads a draft file. It times out after `UPLOAD_IDLE_TIMEOUT_MS` without progress. */
export async function uploadMedia(
  file: DraftFile,
  { signal, onProgress }: UploadOptions = {},
): Promise<Media> {
  const body = await getAdapters().draftFiles.createUploadBody(file);
  if (signal?.aborted) throw createNoResponseError('cancelled');
  if (!body) throw new UserFacingError(MISSING_FILE_MESSAGE);

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await api.post('/media', {
      body,
      // On Android, the request timeout would cover the whole upload.
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, UPLOAD_IDLE_TIMEOUT_MS);
        onProgress?.(Math.min(progress, 1));
      },
    });
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    throw hasTimedOut ? createNoResponseError('timeout') : error;
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
