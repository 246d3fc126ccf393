import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { MAX_VIDEO_MINUTES } from '@/constants/media';
import type { MediaType } from '@/dtos';

/** Android's camera opens for either photos or videos, so they are separate sources. */
export type MediaSource = 'library' | 'camera' | 'videoCamera';

export interface PickOptions {
  source: MediaSource;
  /** The types that the library offers. */
  types: MediaType[];
  /** At least 1: the system picker reads 0 as "no limit". */
  limit: number;
  /** Offers the system's square crop; needs a `limit` of 1. */
  isSquare?: boolean;
}

/** The system's photo library and camera. The library picker needs no permission. */
export interface MediaPickerAdapter {
  requestCameraPermission(): Promise<boolean>;
  /** Returns no assets when the member cancels. Durations are in milliseconds. */
  pickAssets(options: PickOptions): Promise<ImagePickerAsset[]>;
}

// One second under the limit, because a recording ends a few frames after it is stopped.
const MAX_RECORDING_SECONDS = MAX_VIDEO_MINUTES * 60 - 1;

function launchPicker({ source, types, limit, isSquare }: PickOptions): Promise<ImagePickerResult> {
  switch (source) {
    case 'camera':
      return launchCameraAsync({ mediaTypes: 'images', allowsEditing: isSquare, aspect: [1, 1] });
    case 'videoCamera':
      return launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: MAX_RECORDING_SECONDS });
    case 'library':
      return launchImageLibraryAsync({
        mediaTypes: types.map((type) => (type === 'image' ? 'images' : 'videos')),
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        allowsEditing: isSquare,
        aspect: [1, 1],
      });
  }
}

/** Picks with expo-image-picker. */
export const nativeMediaPicker: MediaPickerAdapter = {
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },

  async pickAssets(options) {
    const { assets } = await launchPicker(options);
    return assets ?? [];
  },
};
