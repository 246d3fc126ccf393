import { z } from 'zod';

import { MAX_REPORT_NOTE_CHARACTERS, MAX_STATEMENT_CHARACTERS } from '@/constants/moderation';
import { countCharacters } from '@/utils/text';

function createTextSchema(characterLimit: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= characterLimit, `Use at most ${characterLimit} characters.`);
}

/** The second step of the report sheet. */
export const reportNoteSchema = z.object({ note: createTextSchema(MAX_REPORT_NOTE_CHARACTERS) });

/** A member's appeal. */
export const appealSchema = z.object({
  text: createTextSchema(MAX_STATEMENT_CHARACTERS).min(1, 'Tell us why we should look again.'),
});

/** The reason for a moderator's decision. */
export const decisionSchema = z.object({
  reason: createTextSchema(MAX_STATEMENT_CHARACTERS).min(1, 'Give a reason.'),
});
