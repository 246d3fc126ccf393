import type { MediaInput } from '@/dtos';
import { isApiError } from '@/services/api-error';
import { deleteDraftMedia } from '@/services/draft-media.service';
import { uploadMedia } from '@/services/media.service';
import type { DraftFile, DraftMedia } from '@/utils/media/draft-media';

import type { SendContext } from './types';

/** The part of an outbox payload that carries photos and videos. */
export interface MediaPayload {
  media: DraftMedia[];
  /** The server's key for each file path that an attempt has uploaded. */
  uploadedKeys?: Record<string, string>;
}

async function uploadRemainingMedia<Payload extends MediaPayload>(
  payload: Payload,
  { signal, savePayload, reportProgress }: SendContext<Payload>,
): Promise<MediaInput[]> {
  let { uploadedKeys } = payload;

  async function uploadOnce(file: DraftFile, onProgress?: (fraction: number) => void): Promise<string> {
    const storedKey = uploadedKeys?.[file.path];
    if (storedKey) return storedKey;
    const { key } = await uploadMedia(file, { signal, onProgress });
    uploadedKeys = { ...uploadedKeys, [file.path]: key };
    await savePayload({ ...payload, uploadedKeys });
    return key;
  }

  const inputs: MediaInput[] = [];
  for (const [index, { file, poster, altText }] of payload.media.entries()) {
    const reportFileProgress = (fraction: number) =>
      reportProgress((index + fraction) / payload.media.length);
    const posterKey = poster && (await uploadOnce(poster));
    inputs.push({ key: await uploadOnce(file, reportFileProgress), posterKey, altText });
    reportFileProgress(1);
  }
  return inputs;
}

/**
 * Uploads the files that no earlier attempt has uploaded, calls `publish` with their keys, and then deletes
 * the local files. The server deletes unattached uploads after a while, in which case all are uploaded again.
 */
export async function sendWithMedia<Payload extends MediaPayload, Result>(
  payload: Payload,
  context: SendContext<Payload>,
  publish: (media: MediaInput[]) => Promise<Result>,
): Promise<Result> {
  const result = await publish(await uploadRemainingMedia(payload, context)).catch(async (error: unknown) => {
    if (!isApiError(error, 'media_unavailable')) throw error;
    return publish(await uploadRemainingMedia({ ...payload, uploadedKeys: {} }, context));
  });
  await deleteDraftMedia(payload.media);
  return result;
}
