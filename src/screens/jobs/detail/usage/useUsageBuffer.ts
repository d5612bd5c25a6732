import { useEffect, useMemo } from 'react';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import { createUsageBuffer, type UsageBuffer } from './usageBuffer';

/** Returns a buffer that is flushed when the screen closes or the app leaves the foreground. */
export function useUsageBuffer(jobId: string): UsageBuffer {
  const mutate = useMutate();
  const { lifecycle } = useDevice();
  const buffer = useMemo(
    () =>
      createUsageBuffer((productId, concentrateUsed) =>
        mutate('setUsage', { jobId, productId, concentrateUsed }),
      ),
    [jobId, mutate],
  );

  useEffect(() => {
    const unsubscribe = lifecycle.subscribeToForeground((isForeground) => {
      if (!isForeground) void buffer.flush();
    });
    return () => {
      unsubscribe();
      void buffer.flush();
    };
  }, [buffer, lifecycle]);

  return buffer;
}
