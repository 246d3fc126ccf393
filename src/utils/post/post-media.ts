import type { Media, Post } from '@/dtos';

const MIN_CARD_ASPECT_RATIO = 4 / 5;
const MAX_CARD_ASPECT_RATIO = 16 / 9;

/** Returns the aspect ratio of a card's carousel: that of its first item, between 4:5 and 16:9. */
export function getCardAspectRatio([{ width, height }]: Media[]): number {
  return Math.min(Math.max(width / height, MIN_CARD_ASPECT_RATIO), MAX_CARD_ASPECT_RATIO);
}

/** Returns the accessibility label of the item at `mediaIndex`: its alt text, else its type and author. */
export function getMediaLabel(post: Post, mediaIndex: number): string {
  const { altText, type } = post.media[mediaIndex];
  return altText || `${type === 'video' ? 'Video' : 'Photo'} by ${post.author.displayName}`;
}
