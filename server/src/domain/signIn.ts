export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_ATTEMPT_LIMIT = 5;
export const CODE_RESEND_SECONDS = 60;
/** Wrong codes for one address in 24 hours, over all its codes, that suspend code sign-in. */
export const DAILY_CODE_FAILURE_LIMIT = 20;
