/** Limits of account and profile fields. The server enforces the same values. */
export const ACCOUNT_LIMITS = {
  maxEmailLength: 254,
  minPasswordLength: 8,
  /** bcrypt hashes no more than this. */
  maxPasswordBytes: 72,
  mailedCodeLength: 6,
  minBirthYear: 1900,
  minHandleLength: 3,
  maxHandleLength: 20,
  maxDisplayNameLength: 50,
  minInterestCount: 3,
} as const;
