import { ApiError, ConnectionError } from '@/backend/errors';
import { i18n } from './i18n';
import { resources } from './resources';

const messagesByCode: Record<string, string> = Object.fromEntries(
  Object.values(resources.en).flatMap((namespace) =>
    'errors' in namespace ? Object.entries(namespace.errors) : [],
  ),
);

/** Returns the user's words for a problem code, from the `errors` of whichever namespace has it. */
export function getCodeMessage(code: string): string {
  return messagesByCode[code] ?? i18n.t('sync:errors.unknown');
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getCodeMessage(error.code);
  return getCodeMessage(error instanceof ConnectionError ? 'offline' : 'unknown');
}
