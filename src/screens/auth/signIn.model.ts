import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { CODE_LENGTH } from '@domain/signIn';
import type { ApiClient } from '@/backend/client';
import { ApiError } from '@/backend/errors';
import { createRequest } from '@/backend/request';
import { i18n } from '@/i18n/i18n';

export const codeSchema = z.string().length(CODE_LENGTH, i18n.t('auth:code.incomplete'));

// Spaces count in a password, so these schemas do not trim.
const boundedPasswordSchema = z
  .string()
  .max(LIMITS.maxPasswordLength, i18n.t('validation.tooLong', { max: LIMITS.maxPasswordLength }));

export const passwordSchema = boundedPasswordSchema.min(1, i18n.t('validation.required'));

export const newPasswordSchema = boundedPasswordSchema.min(
  LIMITS.minPasswordLength,
  i18n.t('auth:password.tooShort', { min: LIMITS.minPasswordLength }),
);

/** Has a code emailed, and returns the seconds until another may be. */
export async function requestCode(api: ApiClient, email: string): Promise<number> {
  try {
    const request = createRequest('post', '/auth/code', { body: { email } });
    return (await api.send(request)).resendAfterSeconds;
  } catch (error) {
    // A code that was sent less than a minute ago is still in the inbox.
    if (error instanceof ApiError && error.code === 'resend_too_soon') {
      return error.problem.retryAfterSeconds ?? 0;
    }
    throw error;
  }
}

/** Returns the text for the code field, or null when `error` is not about the code. */
export function getCodeRefusal(error: unknown, message: string): string | null {
  if (!(error instanceof ApiError) || !error.code.startsWith('code_')) return null;
  if (error.code !== 'code_incorrect') return message;
  return i18n.t('auth:code.incorrect', { count: error.problem.remainingAttempts ?? 0 });
}
