import { useEffect, useState } from 'react';
import { createRequest } from '@/backend/request';
import { useRuntime } from '@/hooks/useRuntime';
import { ignoreRequestError } from '@/backend/errors';

const LOOKUP_DELAY_MS = 400;

/** Asks the server, once typing pauses, whether `email` has a password. False until it answers. */
export function useHasPassword(email: string | undefined): boolean {
  const { api } = useRuntime();
  const [emailWithPassword, setEmailWithPassword] = useState<string>();
  useEffect(() => {
    if (!email) return undefined;
    const abortController = new AbortController();
    const request = createRequest('post', '/auth/methods', { body: { email } });
    const timer = setTimeout(() => {
      void api
        .send(request, abortController.signal)
        .then(({ hasPassword }) => setEmailWithPassword(hasPassword ? email : undefined))
        .catch(ignoreRequestError);
    }, LOOKUP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [api, email]);
  return email !== undefined && email === emailWithPassword;
}
