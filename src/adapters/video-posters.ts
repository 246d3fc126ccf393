import { getThumbnailAsync } from 'expo-video-thumbnails';

/** Extracts still frames from videos. */
export interface VideoPostersAdapter {
  /** Returns the URI of a temporary image of the first frame. */
  createPoster(videoUri: string): Promise<string>;
}

/** Uses expo-video-thumbnails, which SDK 59 replaces with the player's `generateThumbnailsAsync`. */
export const nativeVideoPosters: VideoPostersAdapter = {
  async createPoster(videoUri) {
    const { uri } = await getThumbnailAsync(videoUri);
    return uri;
  },
};
