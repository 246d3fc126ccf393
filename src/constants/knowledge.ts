import type { ArticleSection, MythVerdict } from '@/dtos';

/** What an article of each section is labelled. */
export const SECTION_LABELS: Record<ArticleSection, string> = {
  basics: 'Basics',
  health: 'Health',
  law: 'Law',
  safety: 'Safety',
  extracts: 'Extracts',
  myth: 'Myth check',
  video: 'Video',
};

/** The sections of plain articles, in display order. Myth checks and videos have their own screens. */
export const TOPIC_SECTIONS = ['basics', 'health', 'law', 'safety', 'extracts'] as const;

export type TopicSection = (typeof TOPIC_SECTIONS)[number];

/** What each verdict of a myth check is labelled. */
export const VERDICT_LABELS: Record<MythVerdict, string> = {
  untrue: 'Not true',
  mostly_untrue: 'Mostly untrue',
  unsupported: 'Not proven',
  partly_true: 'Partly true',
  confirmed: 'True',
};
