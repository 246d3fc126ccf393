export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Limits of one file. The server enforces the same values. */
export const MAX_IMAGE_MEGABYTES = 20;
export const MAX_IMAGE_MEGAPIXELS = 50;
export const MAX_VIDEO_MEGABYTES = 200;
export const MAX_VIDEO_MINUTES = 3;

/** The file extension of each video MIME type that the server accepts. */
export const VIDEO_EXTENSIONS: Record<string, string | undefined> = {
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/3gpp': 'mp4',
  'video/quicktime': 'mov',
};

/** The longer edge of an uploaded image, in pixels. */
export const MAX_UPLOAD_EDGE = 2048;
export const UPLOAD_JPEG_QUALITY = 0.85;

/** An upload fails after this long without progress; its total duration has no limit. */
export const UPLOAD_IDLE_TIMEOUT_MS = 15_000;
