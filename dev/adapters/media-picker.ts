import { type MediaPickerAdapter, nativeMediaPicker } from '@/adapters/media-picker';

/** Uses expo-image-picker's file dialog, which reports durations in seconds instead of milliseconds. */
export const browserMediaPicker: MediaPickerAdapter = {
  ...nativeMediaPicker,

  async pickAssets(options) {
    const assets = await nativeMediaPicker.pickAssets(options);
    return assets.map((asset) => ({ ...asset, duration: asset.duration && asset.duration * 1000 }));
  },
};
