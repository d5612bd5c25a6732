/** Longer than the server's SMTP timeouts together, so that its answer arrives. */
export const EMAIL_TIMEOUT_MS = 60_000;
