import { z } from 'zod';

import { MAX_GROUP_NAME_CHARACTERS } from '@/constants/chat';
import { createTextSchema } from '@/utils/text-schema';

/** The form that names or renames a group. */
export const groupNameSchema = z.object({
  name: createTextSchema(MAX_GROUP_NAME_CHARACTERS).min(1, 'Give the group a name.'),
});
