import { z } from 'zod';

import { MAX_REPORT_NOTE_CHARACTERS, MAX_STATEMENT_CHARACTERS } from '@/constants/moderation';
import { createTextSchema } from '@/utils/text-schema';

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
