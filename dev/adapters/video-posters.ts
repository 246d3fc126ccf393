import type { VideoPostersAdapter } from '@/adapters/video-posters';

function loadFirstFrame(videoUri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`Cannot decode video ${videoUri}`));
    video.src = videoUri;
    // A frame can be drawn only after a seek has completed.
    video.currentTime = 0.001;
  });
}

/** Draws the first frame of a video on a canvas. */
export const browserVideoPosters: VideoPostersAdapter = {
  async createPoster(videoUri) {
    const video = await loadFirstFrame(videoUri);
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
