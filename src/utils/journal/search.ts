import { foldCaseAndAccents } from '@/utils/text';

import { formatDetails, type Entry } from './entry';

// Folding thousands of notes again at each keystroke would make typing lag.
const searchTexts = new WeakMap<Entry, string>();

function getSearchText(entry: Entry): string {
  const text =
    searchTexts.get(entry) ??
    foldCaseAndAccents([entry.note, formatDetails(entry), ...entry.tags, ...entry.aromas].join(' '));
  searchTexts.set(entry, text);
  return text;
}

/** Returns the entries that have `tag`, if it is given, and every word of `query`. */
export function searchEntries(entries: Entry[], query: string, tag: string | null): Entry[] {
  const words = foldCaseAndAccents(query)
    .split(/[\s#]+/)
    .filter(Boolean);
  return entries.filter(
    (entry) =>
      (tag === null || entry.tags.includes(tag)) &&
      words.every((word) => getSearchText(entry).includes(word)),
  );
}
