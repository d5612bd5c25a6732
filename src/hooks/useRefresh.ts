import { useCallback } from 'react';
import { showToast } from '@/components/common/showToast';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useRuntime } from './useRuntime';

/** Returns the `onRefresh` of a screen that reads the replica. */
export function useRefresh(): () => Promise<void> {
  const { sync } = useRuntime();
  return useCallback(
    () => sync.syncRecords().catch((error: unknown) => showToast(getErrorMessage(error), 'error')),
    [sync],
  );
}
