import {
  displayNameSchema,
  emailSchema,
  handleSchema,
  mailedCodeSchema,
  newPasswordSchema,
} from '@/utils/auth/account-schemas';

it('trims an email address and lowers its case', () => {
  expect(emailSchema.parse(' Mira@Example.COM ')).toBe('mira@example.com');
});

it.each(['', 'mira', 'mira@example', 'mi ra@example.com', 'mira@example..com'])(
  'refuses the email address "%s"',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

it('ignores spaces, case and a leading @ in a handle', () => {
  expect(handleSchema.parse(' @Mira_Grows ')).toBe('mira_grows');
});

it.each(['ab', 'a'.repeat(21), 'mira grows', 'kräuter', '@@mira'])('refuses the handle "%s"', (handle) => {
  expect(handleSchema.safeParse(handle).success).toBe(false);
});

it.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['72 bytes', 'ü'.repeat(36), true],
  ['74 bytes', 'ü'.repeat(37), false],
])('applies the length limits to a password of %s', (_description, password, expected) => {
  expect(newPasswordSchema.safeParse(password).success).toBe(expected);
});

it('counts a joined emoji as one character of a display name', () => {
  expect(displayNameSchema.safeParse('🧑‍🍳'.repeat(50)).success).toBe(true);
});

it('ignores separators in a mailed code', () => {
  expect(mailedCodeSchema.parse(' 123-45 6')).toBe('123456');
});
