import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';

type Credentials = Schemas['CodeSignIn'] | Schemas['PasswordSignIn'];

interface SignIn {
  isSigningIn: boolean;
  signIn(
    credentials: Credentials,
    onError: (message: string, error: unknown) => void,
  ): Promise<void>;
}

export function useSignIn(): SignIn {
  const device = useDevice();
  const { session } = useRuntime();
  const { run, isRunning } = useServerAction();
  return {
    isSigningIn: isRunning,
    async signIn(credentials, onError) {
      const { timeZone, currency, unitSystem } = device.getRegionSettings();
      const body = { ...credentials, region: { timeZone, currency, unitSystem } };
      const request =
        'code' in body
          ? createRequest('post', '/auth/verify', { body })
          : createRequest('post', '/auth/login', { body });
      await run(async (api) => session.signIn(await api.send(request)), onError);
    },
  };
}
