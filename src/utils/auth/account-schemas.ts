import { z } from 'zod';

import { ACCOUNT_LIMITS as LIMITS } from '@/constants/account';
import { countCharacters } from '@/utils/text';
import { createTextSchema } from '@/utils/text-schema';

import { birthDateSchema } from './birth-date';

/** An email address, trimmed and in lower case. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .max(LIMITS.maxEmailLength, 'That address is too long.')
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'That doesn’t look like an email address.');

/** An existing password, which only the server can judge. */
export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

/** A password that is being chosen. */
export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= LIMITS.minPasswordLength,
    `Use at least ${LIMITS.minPasswordLength} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.maxPasswordBytes,
    'That password is too long.',
  );

/** A mailed code, without the spaces and hyphens that members type or paste. */
export const mailedCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(LIMITS.mailedCodeLength, `Enter the ${LIMITS.mailedCodeLength}-digit code from the email.`);

/** A handle, trimmed, in lower case and without a leading `@`. */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and _.')
  .min(LIMITS.minHandleLength, `Use at least ${LIMITS.minHandleLength} characters.`)
  .max(LIMITS.maxHandleLength, `Use at most ${LIMITS.maxHandleLength} characters.`);

/** A trimmed display name. */
export const displayNameSchema = createTextSchema(LIMITS.maxDisplayNameLength).min(
  1,
  'Enter a name. A nickname is fine.',
);

/** What every new account provides, whichever way it signs up. */
export const eligibilitySchema = z.object({
  birthDate: birthDateSchema,
  acceptsRules: z.boolean().refine((isAccepted): boolean => isAccepted, 'Please accept the rules to join.'),
});
