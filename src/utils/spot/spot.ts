import { z } from 'zod';

import { SPOT_LIMITS } from '@/constants/map';
import type { Spot } from '@/dtos';
import { countCharacters } from '@/utils/text';

/** What a post keeps of its spot. */
export type SpotLabel = Pick<Spot, 'id' | 'name'>;

function createTextSchema(limit: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= limit, `Use at most ${limit} characters.`);
}

/** The fields of the spot form. */
export const spotSchema = z.object({
  type: z.enum(['community', 'pharmacy', 'shop']),
  name: createTextSchema(SPOT_LIMITS.name).min(1, 'Give your spot a name.'),
  city: createTextSchema(SPOT_LIMITS.city),
  address: createTextSchema(SPOT_LIMITS.address),
  description: createTextSchema(SPOT_LIMITS.description),
  visibility: z.enum(['buddies', 'public']),
});

export type SpotValues = z.infer<typeof spotSchema>;
