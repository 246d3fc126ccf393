import { Image } from 'expo-image';
import { Linking, Share } from 'react-native';

/** The operating system's settings page, share sheet and image caches. */
export interface SystemAdapter {
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  clearImageCaches(): Promise<void>;
}

/** System services on React Native and expo-image. */
export const nativeSystem: SystemAdapter = {
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async clearImageCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
