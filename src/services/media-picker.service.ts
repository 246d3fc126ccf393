import type { ImagePickerAsset } from 'expo-image-picker';

import { getAdapters } from '@/adapters';
import type { PickOptions } from '@/adapters/media-picker';
import { pluralise } from '@/utils/format';
import type { DraftMedia } from '@/utils/media/draft-media';
import { findMediaRefusal } from '@/utils/media/media-limits';

import { createDraftMedia, deleteTemporaryFiles } from './draft-media.service';

const UNREADABLE_FILE_MESSAGE = 'The file may be damaged, or your phone may be full.';

/** The outcome of one visit to the library or camera. */
export interface PickResult {
  media: DraftMedia[];
  /** Why some files were left out, in words for the member. */
  refusal?: string;
}

async function prepareAssets(assets: ImagePickerAsset[], limit: number): Promise<PickResult> {
  const media: DraftMedia[] = [];
  const refusals = new Set<string>();
  // One at a time: a decoded 50-megapixel photo takes 200 MB.
  for (const asset of assets) {
    const refusal = media.length < limit ? findMediaRefusal(asset) : `There was only room for ${limit}.`;
    if (refusal) {
      refusals.add(refusal);
      continue;
    }
    try {
      media.push(await createDraftMedia(asset));
    } catch {
      refusals.add(UNREADABLE_FILE_MESSAGE);
    }
  }
  await deleteTemporaryFiles(assets.map((asset) => asset.uri));

  const refusedCount = assets.length - media.length;
  if (refusedCount === 0) return { media };
  const summary = `${pluralise(refusedCount, 'file was', 'files were')} left out.`;
  return { media, refusal: [summary, ...refusals].join(' ') };
}

/** Opens the library or camera and stores the acceptable files as drafts. A refused file does not stop the rest. */
export async function pickDraftMedia(options: PickOptions): Promise<PickResult> {
  if (options.limit < 1) return { media: [] };
  return getAdapters()
    .mediaPicker.pickAssets(options)
    .then(
      (assets) => prepareAssets(assets, options.limit),
      () => ({ media: [], refusal: UNREADABLE_FILE_MESSAGE }),
    );
}
