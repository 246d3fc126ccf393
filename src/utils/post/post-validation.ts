import { MAX_ALT_TEXT_LENGTH, MAX_CAPTION_LENGTH } from '@/constants/composer';
import { pluralise } from '@/utils/format';
import { countCharacters } from '@/utils/text';

function findLengthError(subject: string, text: string, limit: number): string | undefined {
  const excessCount = countCharacters(text) - limit;
  return excessCount > 0 ? `${subject} is ${pluralise(excessCount, 'character')} too long.` : undefined;
}

/** Returns the message for a caption that is too long. */
export function findCaptionError(caption: string): string | undefined {
  return findLengthError('Your caption', caption, MAX_CAPTION_LENGTH);
}

/** Returns the message for an alt text that is too long. */
export function findAltTextError(altText: string): string | undefined {
  return findLengthError('This alt text', altText, MAX_ALT_TEXT_LENGTH);
}

/** Reports whether the caption and every alt text are within their limits. */
export function isPostTextValid(caption: string, altTexts: string[]): boolean {
  return !findCaptionError(caption) && !altTexts.some(findAltTextError);
}
