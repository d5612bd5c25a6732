import { useEffect } from 'react';
import type { Schemas } from '@/backend/types';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { ignoreRequestError } from '@/backend/errors';

const REFRESH_INTERVAL_MS = 15_000;

export function useAccount(): Schemas['Account'] {
  const { account } = useSession();
  if (!account) throw new Error('useAccount was called with no signed-in user.');
  return account;
}

/** Fetches the account while the screen is open, because sync does not bring invitations. */
export function useAccountRefresh(): void {
  const { session } = useRuntime();
  const now = useNow(REFRESH_INTERVAL_MS);
  useEffect(() => {
    void session.refreshAccount().catch(ignoreRequestError);
  }, [session, now]);
}
