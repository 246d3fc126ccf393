import { STORY_CONTROLS_HEIGHT } from '@/constants/story';
import type { Size } from '@/utils/media/zoom';

const FRAME_ASPECT_RATIO = 9 / 16;
// A wider picture is shown whole, because filling the screen would crop too much of it.
const MAX_COVER_ASPECT_RATIO = 0.7;
const SIDE_MARGIN = 8;

/** A position in px, or in fractions of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** Where a story is drawn on one screen, in px. */
export interface StoryLayout {
  /** A centred 9:16 box that holds the picture in the same way on every screen. It may exceed the screen. */
  frame: Size & { left: number; top: number };
  /** How the picture fits into the frame. */
  contentFit: 'cover' | 'contain';
  /** The part of the frame that is on the screen and clear of the controls. */
  tagBounds: Record<'left' | 'right' | 'top' | 'bottom', number>;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Lays out a story in `viewport`. `picture` is undefined for a shared card. */
export function computeStoryLayout(
  picture: Size | undefined,
  viewport: Size,
  insets: { top: number; bottom: number },
): StoryLayout {
  const isCover = picture !== undefined && picture.width / picture.height <= MAX_COVER_ASPECT_RATIO;
  const widths = [viewport.width, viewport.height * FRAME_ASPECT_RATIO];
  const width = isCover ? Math.max(...widths) : Math.min(...widths);
  const height = width / FRAME_ASPECT_RATIO;
  const left = (viewport.width - width) / 2;
  const top = (viewport.height - height) / 2;
  return {
    frame: { left, top, width, height },
    contentFit: isCover ? 'cover' : 'contain',
    tagBounds: {
      left: Math.max(left, SIDE_MARGIN),
      right: viewport.width - Math.max(left, SIDE_MARGIN),
      top: Math.max(top, insets.top + STORY_CONTROLS_HEIGHT),
      bottom: viewport.height - Math.max(top, insets.bottom + STORY_CONTROLS_HEIGHT),
    },
  };
}

/** Returns the centre in px of a tag at `position`, moved only as far as keeps all of it inside the bounds. */
export function computeTagCentre(position: Point, tagSize: Size, { frame, tagBounds }: StoryLayout): Point {
  'worklet';
  const halfWidth = tagSize.width / 2;
  const halfHeight = tagSize.height / 2;
  return {
    x: clampValue(
      frame.left + position.x * frame.width,
      tagBounds.left + halfWidth,
      tagBounds.right - halfWidth,
    ),
    y: clampValue(
      frame.top + position.y * frame.height,
      tagBounds.top + halfHeight,
      tagBounds.bottom - halfHeight,
    ),
  };
}

/** Converts a `centre` in px to the fractions of the frame that the server stores. */
export function computeTagPosition(centre: Point, { frame }: StoryLayout): Point {
  'worklet';
  return {
    x: clampValue((centre.x - frame.left) / frame.width, 0, 1),
    y: clampValue((centre.y - frame.top) / frame.height, 0, 1),
  };
}
