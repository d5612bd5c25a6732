import { useEffect, useState } from 'react';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from './useRuntime';

/** Returns the corrected time, renewed every `intervalMs` and when the app returns to the front. */
export function useNow(intervalMs = 60_000): Date {
  const { clock } = useRuntime();
  const { lifecycle } = useDevice();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = lifecycle.subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);
  return now;
}
