import type { StoryTag, StoryTagStyle, UserSummary } from '@/dtos';

// Fractions of the frame's height, from the centre outwards; one for each allowed tag.
const INITIAL_Y_POSITIONS = [0.5, 0.58, 0.42, 0.66, 0.34, 0.74, 0.26, 0.82, 0.18, 0.12];

/** The style that a tap on a tag switches to. */
export const NEXT_TAG_STYLE: Record<StoryTagStyle, StoryTagStyle> = {
  light: 'dark',
  dark: 'colour',
  colour: 'light',
};

/** Creates a tag for `user` at the first initial position that none of `tags` occupies. */
export function createStoryTag(user: UserSummary, tags: StoryTag[]): StoryTag {
  const isBrand = user.role === 'brand';
  return {
    targetType: isBrand ? 'brand' : 'user',
    targetId: user.id,
    handle: user.handle,
    style: isBrand ? 'colour' : 'light',
    x: 0.5,
    y: INITIAL_Y_POSITIONS.find((y) => tags.every((tag) => tag.y !== y)) ?? 0.5,
  };
}
