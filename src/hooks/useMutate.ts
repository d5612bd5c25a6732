import { useCallback } from 'react';
import { showToast } from '@/components/common/showToast';
import { useDevice } from '@/device/DeviceContext';
import { getCodeMessage } from '@/i18n/errorMessages';
import type { MutationPayload, MutationType } from '@/sync/mutations/registry';
import { useRuntime } from './useRuntime';

/** Queues a write and resolves to true, or tells the user that the phone could not store it. */
export type Mutate = <Type extends MutationType>(
  type: Type,
  payload: MutationPayload<Type>,
) => Promise<boolean>;

export function useMutate(): Mutate {
  const { sync } = useRuntime();
  const { crashReports } = useDevice();
  return useCallback<Mutate>(
    async (type, payload) => {
      try {
        await sync.mutate(type, payload);
        return true;
      } catch (error) {
        if (error instanceof Error) crashReports.recordCrash(error);
        showToast(getCodeMessage('storage_failed'), 'error');
        return false;
      }
    },
    [sync, crashReports],
  );
}
