import { useSyncExternalStore } from 'react';
import { getLocalDate } from '@domain/dates';
import { useClockSubscription } from './useClockSubscription';
import { useMembership } from './useMembership';
import { useRuntime } from './useRuntime';

/** Returns today's date (`YYYY-MM-DD`) in the shop's time zone, and renders only when it changes. */
export function useToday(): string {
  const { clock } = useRuntime();
  const { timeZone } = useMembership().shop;
  return useSyncExternalStore(useClockSubscription(), () => getLocalDate(clock.getNow(), timeZone));
}
