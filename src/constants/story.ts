/** The server's limit on the tags of one story. */
export const MAX_STORY_TAG_COUNT = 10;

/** How long the viewer shows a photo or a shared card. */
export const STORY_DURATION_MS = 6000;

/** The height of the controls at the top and at the bottom of a story, inside the safe area. */
export const STORY_CONTROLS_HEIGHT = 72;
