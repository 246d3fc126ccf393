import type { Entry } from './entry';

const STARTER_TAGS = [
  'relaxed',
  'sleep',
  'outdoors',
  'with friends',
  'creative',
  'anxious',
  'tired',
  'day off',
];
const SUGGESTION_COUNT = 6;

const collator = new Intl.Collator('en');

export interface TagCount {
  tag: string;
  count: number;
}

function normaliseTag(text: string): string {
  return text
    .replace(/^[#\s]+/, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .normalize('NFC');
}

/** Returns `tags` with the comma-separated tags of `input`, normalised as the server does. */
export function addTags(tags: string[], input: string): string[] {
  return [...new Set([...tags, ...input.split(',').map(normaliseTag)])].filter(Boolean);
}

/** Counts the entries of each tag, most used first, with ties in alphabetical order. */
export function countTags(entries: Entry[]): TagCount[] {
  const counts = new Map<string, number>();
  for (const tag of entries.flatMap((entry) => entry.tags)) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts]
    .map(([tag, count]) => ({ tag, count }))
    .sort((first, second) => second.count - first.count || collator.compare(first.tag, second.tag));
}

/** Returns the first tags that contain `input`: the member's own, then the starter tags. */
export function suggestTags(usedTags: string[], input: string): string[] {
  const query = normaliseTag(input);
  return [...new Set([...usedTags, ...STARTER_TAGS])]
    .filter((tag) => tag.includes(query))
    .slice(0, SUGGESTION_COUNT);
}
