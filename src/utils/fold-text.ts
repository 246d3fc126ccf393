import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { segmentText } from './text-segments';

const FOLDED_CHARACTER_COUNT = 120;
const FOLDED_LINE_COUNT = 3;

/** Returns the start of a long `text`, cut outside every character, hashtag and mention. */
export function foldText(text: string): string {
  const firstLines = text.split('\n', FOLDED_LINE_COUNT).join('\n');
  let remainingCount = FOLDED_CHARACTER_COUNT;
  let foldedText = '';
  for (const segment of segmentText(firstLines)) {
    const characters = [...splitGraphemes(segment.text)];
    if (characters.length > remainingCount) {
      const lastRun = segment.kind === 'plain' ? characters.slice(0, remainingCount).join('') : '';
      return foldedText + lastRun.replace(/\s+\S*$/, '');
    }
    foldedText += segment.text;
    remainingCount -= characters.length;
  }
  return foldedText;
}
