import { z } from 'zod';

import { SPOT_LIMITS } from '@/constants/map';
import type { Spot } from '@/dtos';
import { createTextSchema } from '@/utils/text-schema';

/** What a post keeps of its spot. */
export type SpotLabel = Pick<Spot, 'id' | 'name'>;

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
