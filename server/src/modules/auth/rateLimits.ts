import type { RateLimit } from '../../http/rateLimit.ts';

// A limit per IP address allows for many shops behind one carrier's address. The limits per email
// address are the ones that protect an account.

export const CODE_REQUESTS_PER_IP: RateLimit = {
  name: 'code_requests_per_ip',
  requestCount: 600,
  durationSeconds: 600,
};

export const SIGN_IN_ATTEMPTS_PER_IP: RateLimit = {
  name: 'sign_in_attempts_per_ip',
  requestCount: 1200,
  durationSeconds: 600,
};

export const METHOD_LOOKUPS_PER_IP: RateLimit = {
  name: 'method_lookups_per_ip',
  requestCount: 600,
  durationSeconds: 600,
};

/** A correct code resets it. */
export const CODE_REQUESTS_PER_EMAIL: RateLimit = {
  name: 'code_requests_per_email',
  requestCount: 10,
  durationSeconds: 3600,
};

/** A correct or a new password resets it. */
export const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'password_attempts_per_email',
  requestCount: 10,
  durationSeconds: 900,
};
