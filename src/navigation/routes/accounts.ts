/** The routes of a signed-out visitor; the first one opens at launch. */
export const signedOutRoutes = {};

/** The routes of a member who has not finished onboarding; the first one opens at launch. */
export const onboardingRoutes = {};

/** The settings routes of an onboarded member. */
export const settingsRoutes = {};

/** The routes that open with or without an account. */
export const publicRoutes = {};
