import { z } from 'zod';

import { MAX_GROUP_NAME_CHARACTERS } from '@/constants/chat';
import { countCharacters } from '@/utils/text';

/** The form that names or renames a group. */
export const groupNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the group a name.')
    .refine(
      (name) => countCharacters(name) <= MAX_GROUP_NAME_CHARACTERS,
      `Use at most ${MAX_GROUP_NAME_CHARACTERS} characters.`,
    ),
});
