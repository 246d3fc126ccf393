/** Limits of profile and product texts. The server enforces the same values. */
export const PROFILE_LIMITS = {
  maxBioLength: 160,
  maxProductNameLength: 60,
  maxProductDescriptionLength: 1000,
} as const;
