import type { Entry } from './entry';
import { countTags } from './tags';

const TOP_TAG_COUNT = 5;

/** Returns the mean mood to one decimal, or undefined without entries. */
export function getMeanMood(entries: Entry[]): number | undefined {
  if (entries.length === 0) return undefined;
  const moodSum = entries.reduce((sum, entry) => sum + entry.mood, 0);
  return Math.round((moodSum * 10) / entries.length) / 10;
}

/** Returns the mean mood of the entries on `date`. */
export function getDayMood(entries: Entry[], date: string): number | undefined {
  return getMeanMood(entries.filter((entry) => entry.date === date));
}

/** Returns the entry count, the mean mood and the five most used tags. */
export function summariseEntries(entries: Entry[]) {
  return {
    entryCount: entries.length,
    meanMood: getMeanMood(entries),
    topTags: countTags(entries).slice(0, TOP_TAG_COUNT),
  };
}
