/** A player younger than this trains at the youth doses. */
export const YOUTH_AGE_LIMIT = 16;

/** A player younger than this has an effort cap and a supervision note. */
export const ADULT_AGE = 18;
