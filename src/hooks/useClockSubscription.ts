import { useCallback } from 'react';
import type { Unsubscribe } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';

/** Returns a function that calls a listener every `intervalMs` and when the app returns to the front. */
export function useClockSubscription(intervalMs = 60_000): (listener: () => void) => Unsubscribe {
  const { lifecycle } = useDevice();
  return useCallback(
    (listener) => {
      const timer = setInterval(listener, intervalMs);
      const unsubscribe = lifecycle.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle, intervalMs],
  );
}
