import { useEffect, useState } from 'react';
import { useClockSubscription } from './useClockSubscription';
import { useRuntime } from './useRuntime';

/** Returns the corrected time, renewed every `intervalMs`, or by default every minute. */
export function useNow(intervalMs?: number): Date {
  const { clock } = useRuntime();
  const subscribe = useClockSubscription(intervalMs);
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => subscribe(() => setNow(clock.getNow())), [subscribe, clock]);
  return now;
}
