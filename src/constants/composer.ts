/** Limits of one post. The server enforces the same values. */
export const MAX_POST_MEDIA_COUNT = 10;
export const MAX_CAPTION_LENGTH = 2200;
export const MAX_ALT_TEXT_LENGTH = 500;
