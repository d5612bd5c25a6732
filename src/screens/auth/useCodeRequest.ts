import { useState } from 'react';
import { useServerAction } from '@/hooks/useServerAction';
import { requestCode } from './signIn.model';

interface CodeRequest {
  isSending: boolean;
  errorMessage: string | null;
  /** Calls `onSent` with the seconds until another code may be sent. */
  sendCode(email: string, onSent: (resendAfterSeconds: number) => void): Promise<void>;
}

export function useCodeRequest(): CodeRequest {
  const { run, isRunning } = useServerAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    isSending: isRunning,
    errorMessage,
    async sendCode(email, onSent) {
      setErrorMessage(null);
      const result = await run((api) => requestCode(api, email), setErrorMessage);
      if (result.isOk) onSent(result.value);
    },
  };
}
