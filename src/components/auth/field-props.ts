import { ACCOUNT_LIMITS } from '@/constants/account';

/** Label, keyboard and autofill of an email field. */
export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  placeholder: 'you@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Label, keyboard and autofill of a field for an existing password. */
export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Label, keyboard and autofill of a field for choosing a password. */
export const NEW_PASSWORD_FIELD_PROPS = {
  ...CURRENT_PASSWORD_FIELD_PROPS,
  autoComplete: 'new-password',
  hint: `At least ${ACCOUNT_LIMITS.minPasswordLength} characters.`,
} as const;

/** Label, keyboard and autofill of a field for a mailed code. */
export const CODE_FIELD_PROPS = {
  label: 'Code',
  placeholder: `${ACCOUNT_LIMITS.mailedCodeLength} digits`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
