import { z } from 'zod';

import { formatCount } from './format';
import { countCharacters } from './text';

/** Creates the schema of a trimmed text of at most `characterLimit` user-perceived characters. */
export function createTextSchema(characterLimit: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= characterLimit,
      `Use at most ${formatCount(characterLimit)} characters.`,
    );
}
