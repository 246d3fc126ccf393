// Control and format characters end a link, so that none can reorder or hide part of the displayed address.
const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[\p{L}\p{N}][^\s<>"\p{C}]*/giu;
const TRAILING_PUNCTUATION = ".,;:!?'’”…]";

/** A run of text; it is a web link if it has a `url`. */
interface LinkSegment {
  text: string;
  url?: string;
}

function trimPunctuation(match: string): string {
  const punctuation = match.includes('(') ? TRAILING_PUNCTUATION : `${TRAILING_PUNCTUATION})`;
  let end = match.length;
  while (punctuation.includes(match[end - 1])) end -= 1;
  return match.slice(0, end);
}

/** Splits `text` into plain runs and http(s) links whose concatenation equals `text`. */
export function splitWebLinks(text: string): LinkSegment[] {
  const segments: LinkSegment[] = [];
  let plainStart = 0;
  for (const { 0: match, index } of text.matchAll(LINK_PATTERN)) {
    const link = trimPunctuation(match);
    const url = /^www\./i.test(link)
      ? `https://${link}`
      : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    segments.push({ text: text.slice(plainStart, index) }, { text: link, url });
    plainStart = index + link.length;
  }
  segments.push({ text: text.slice(plainStart) });
  return segments.filter((segment) => segment.text !== '');
}
