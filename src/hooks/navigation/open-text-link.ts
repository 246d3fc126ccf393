import type { AppNavigation } from '@/hooks/use-app-navigation';
import type { TextSegment } from '@/utils/text-segments';

/** Opens the posts of a hashtag or the profile of a mention. */
export function openTextLink(navigation: AppNavigation, segment: TextSegment): void {
  if (segment.kind === 'hashtag') navigation.push('Hashtag', { tag: segment.tag });
  if (segment.kind === 'mention') navigation.push('Profile', { handle: segment.handle });
}
