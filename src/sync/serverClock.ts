import type { StoredValue, StoredValues } from '@/storage/storedValues';
import { LAST_SYNCED_AT } from './syncStore';

const CLOCK_OFFSET_MS: StoredValue<number | null> = {
  key: 'sync.clockOffsetMs',
  scope: 'device',
  defaultValue: null,
};

/** A smaller change is network jitter, and not worth a write. */
const MIN_OFFSET_CHANGE_MS = 250;

export interface ServerClock {
  /** Returns the phone's time corrected by the last known offset from the server's. */
  getNow(): Date;
  recordServerTime(serverTime: string, roundTripMs: number): Promise<void>;
}

export function createServerClock(values: StoredValues, getPhoneTimeMs: () => number): ServerClock {
  let offsetMs = values.getValue(CLOCK_OFFSET_MS);
  let lastServerTimeMs = new Date(values.getValue(LAST_SYNCED_AT) ?? 0).getTime();
  return {
    // No edit may be dated before one that the server has already stored.
    getNow: () => new Date(Math.max(getPhoneTimeMs() + (offsetMs ?? 0), lastServerTimeMs)),
    async recordServerTime(serverTime, roundTripMs) {
      lastServerTimeMs = Date.parse(serverTime);
      const measuredOffsetMs = Math.round(lastServerTimeMs + roundTripMs / 2 - getPhoneTimeMs());
      const toleranceMs = Math.max(MIN_OFFSET_CHANGE_MS, roundTripMs / 2);
      if (offsetMs !== null && Math.abs(measuredOffsetMs - offsetMs) <= toleranceMs) return;
      offsetMs = measuredOffsetMs;
      await values.setValue(CLOCK_OFFSET_MS, offsetMs);
    },
  };
}
