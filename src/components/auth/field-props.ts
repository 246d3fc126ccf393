import { ACCOUNT_LIMITS } from '@/constants/account';
import { fontFamilies, typeScale } from '@/theme';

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

/** Label, keyboard, autofill and large digits of a field for a mailed code. */
export const CODE_FIELD_PROPS = {
  label: 'Code',
  placeholder: '–'.repeat(ACCOUNT_LIMITS.mailedCodeLength),
  hint: `The ${ACCOUNT_LIMITS.mailedCodeLength} digits from our email.`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  style: {
    fontFamily: fontFamilies.semibold,
    fontSize: typeScale.title.fontSize,
    letterSpacing: 10,
    paddingVertical: 8,
  },
} as const;
