import { z } from 'zod';

import { ACCOUNT_LIMITS } from '@/constants/account';
import { PRODUCT_CATEGORIES } from '@/constants/product';
import { PROFILE_LIMITS } from '@/constants/profile';
import { displayNameSchema, handleSchema } from '@/utils/auth/account-schemas';
import { createTextSchema } from '@/utils/text-schema';

/** The fields of the profile editor. */
export const profileSchema = z.object({
  displayName: displayNameSchema,
  handle: handleSchema,
  bio: createTextSchema(PROFILE_LIMITS.maxBioLength),
  interests: z
    .array(z.string())
    .min(ACCOUNT_LIMITS.minInterestCount, `Pick at least ${ACCOUNT_LIMITS.minInterestCount}.`),
});

/** The fields of an existing product; an empty `imageKey` keeps its picture. */
export const productSchema = z.object({
  imageKey: z.string(),
  name: createTextSchema(PROFILE_LIMITS.maxProductNameLength).min(1, 'Enter a name.'),
  category: z.enum(PRODUCT_CATEGORIES, 'Choose a category.'),
  description: createTextSchema(PROFILE_LIMITS.maxProductDescriptionLength),
});

/** The fields of a new product. */
export const newProductSchema = productSchema.extend({ imageKey: z.string().min(1, 'Add a picture.') });
