import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { StoredValue } from '@/storage/storedValues';

/** The end of each running countdown by timer id, in epoch milliseconds. */
type StepTimers = Record<string, number>;

/** An end time, unlike a counter, stays right while the app is in the background or closed. */
export const STEP_TIMERS: StoredValue<StepTimers> = {
  key: 'jobs.stepTimers',
  scope: 'shop',
  defaultValue: {},
};

/** Starts the timer `timerId`, and drops those that ended over a day before `now`. */
export function withTimer(
  timers: StepTimers,
  timerId: string,
  minutes: number,
  now: Date,
): StepTimers {
  const recentTimers = Object.entries(timers).filter(
    ([, endsAtMs]) => endsAtMs > now.getTime() - millisecondsInDay,
  );
  const endsAtMs = now.getTime() + minutes * millisecondsInMinute;
  return { ...Object.fromEntries(recentTimers), [timerId]: endsAtMs };
}

export function withoutTimer(timers: StepTimers, timerId: string): StepTimers {
  return Object.fromEntries(Object.entries(timers).filter(([id]) => id !== timerId));
}

/** Returns `m:ss`, or `h:mm:ss` from one hour up. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const seconds = String(secondCount % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}
