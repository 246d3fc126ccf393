const MAX_HASHTAG_CODE_POINTS = 100;
const HANDLE_PATTERN = /^[A-Za-z0-9_]{3,20}$/;
// A sigil that starts a word, with the whole word after it. The server applies the same rule.
const TOKEN_PATTERN = /(?<![\p{L}\p{M}\p{N}_])[#@][\p{L}\p{M}\p{N}_]*/gu;

/** A run of a caption, comment or message; `text` is exactly what the author typed. */
export type TextSegment =
  | { kind: 'plain'; text: string }
  | { kind: 'hashtag'; text: string; tag: string }
  | { kind: 'mention'; text: string; handle: string };

/** A `#word` or `@word`, possibly incomplete; `start` and `end` are UTF-16 indexes. */
export interface TextToken {
  sigil: '#' | '@';
  word: string;
  start: number;
  end: number;
}

function findTokens(text: string): TextToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: match, index }) => ({
    sigil: match.startsWith('#') ? '#' : '@',
    word: match.slice(1),
    start: index,
    end: index + match.length,
  }));
}

function parseLink({ sigil, word }: TextToken): TextSegment | undefined {
  const text = sigil + word;
  if (sigil === '@' && HANDLE_PATTERN.test(word)) {
    return { kind: 'mention', text, handle: word.toLowerCase() };
  }
  if (sigil === '#' && word !== '' && [...word].length <= MAX_HASHTAG_CODE_POINTS) {
    return { kind: 'hashtag', text, tag: word.toLowerCase().normalize('NFC') };
  }
  return undefined;
}

/** Splits `text` into plain runs, hashtags and mentions whose concatenation equals `text`. */
export function segmentText(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let plainStart = 0;
  for (const token of findTokens(text)) {
    const link = parseLink(token);
    if (link) {
      segments.push({ kind: 'plain', text: text.slice(plainStart, token.start) }, link);
      plainStart = token.end;
    }
  }
  segments.push({ kind: 'plain', text: text.slice(plainStart) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the hashtag or mention that is being typed at `caretIndex`. */
export function findTokenAtCaret(text: string, caretIndex: number): TextToken | undefined {
  return findTokens(text).find(({ start, end }) => start < caretIndex && caretIndex <= end);
}

/** Replaces the word of `token` with `word`, followed by exactly one space. */
export function completeToken(text: string, token: TextToken, word: string): string {
  return `${text.slice(0, token.start)}${token.sigil}${word} ${text.slice(token.end).replace(/^ /, '')}`;
}
