import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_INITIAL_COUNT = 2;

/** Counts user-perceived characters, as the server's limits do. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Returns the first character of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/, MAX_INITIAL_COUNT);
  return words
    .map((word) => splitGraphemes(word).next().value ?? '')
    .join('')
    .toUpperCase();
}

/** Returns `text` in lower case and without accents, for comparing it with a search term. */
export function foldCaseAndAccents(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
}
