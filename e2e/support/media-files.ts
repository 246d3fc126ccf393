import path from 'node:path';

const MEDIA_DIRECTORY = path.join(__dirname, '../../server/dev/demo/media');

/** A JPEG file for uploads and file choosers. */
export const PHOTO_PATH = path.join(MEDIA_DIRECTORY, 'lavender-bee.jpg');

/** A 9:16 JPEG file. */
export const PORTRAIT_PHOTO_PATH = path.join(MEDIA_DIRECTORY, 'forest-bluebells-portrait.jpg');

/** Two different JPEG files. */
export const DEMO_PHOTO_PATHS = ['cannabis-plant-sunlight.jpg', 'cannabis-seedling.jpg'].map((fileName) =>
  path.join(MEDIA_DIRECTORY, fileName),
);

/** A short MP4 file. */
export const VIDEO_PATH = path.join(MEDIA_DIRECTORY, 'lake-sunset.mp4');
