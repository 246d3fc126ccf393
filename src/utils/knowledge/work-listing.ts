import { SECTION_LABELS } from '@/constants/knowledge';
import type { ArticleSummary, Media, Recipe, WorkKind } from '@/dtos';
import { formatDuration } from '@/utils/format-time';

const MINUTES_PER_HOUR = 60;

/** What a list shows of an article or recipe. */
export interface WorkListing {
  kind: WorkKind;
  id: string;
  title: string;
  /** The category and length, such as "Law · 5 min". */
  label: string;
  imageUrl?: string;
}

/** Formats a duration as "25 min", "2 h" or "1 h 30 min". */
export function formatMinutes(totalMinutes: number): string {
  const hourCount = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minuteCount = totalMinutes % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Returns the URL of the smallest rendition of `image`. */
export function getThumbnailUrl(image: Media | undefined): string | undefined {
  return image?.thumbnailUrl ?? image?.url;
}

/** Describes an article, myth check or episode for a list. */
export function createArticleListing(article: ArticleSummary): WorkListing {
  const { id, title, cover, section, readingMinutes, episode } = article;
  const label = episode
    ? `Episode ${episode.number} · ${formatDuration(episode.video.durationSec ?? 0)}`
    : `${SECTION_LABELS[section]} · ${formatMinutes(readingMinutes)}`;
  return { kind: 'article', id, title, label, imageUrl: getThumbnailUrl(cover) };
}

/** Describes a recipe for a list. */
export function createRecipeListing({ id, title, cover, totalMinutes }: Recipe): WorkListing {
  const label = `Recipe · ${formatMinutes(totalMinutes)}`;
  return { kind: 'recipe', id, title, label, imageUrl: getThumbnailUrl(cover) };
}

/** Returns `savedWorks` with `work` at its start, or without it if it is no longer `bookmarked`. */
export function applyBookmarkChange(
  savedWorks: WorkListing[],
  { work, bookmarked }: { work: WorkListing; bookmarked: boolean },
): WorkListing[] {
  const otherWorks = savedWorks.filter(({ id }) => id !== work.id);
  return bookmarked ? [work, ...otherWorks] : otherWorks;
}
