import { millisecondsInDay } from 'date-fns/constants';
import { getLocalDate } from '@domain/dates';

export interface TimeZoneConverter {
  /** Returns the local time (`HH:mm`) at `instant`. */
  toLocalTime(instant: Date): string;
  /**
   * Returns the ISO 8601 instant of `localDate` and `localTime`. A time that occurs twice gives the
   * first, and one that daylight saving skips is moved forward by the length of the gap.
   */
  toInstant(localDate: string, localTime: string): string;
}

function parseAsUtc(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** On Hermes, @date-fns/tz needs a polyfill of Intl with its own time zone data. This does not. */
export function createTimeZoneConverter(timeZone: string): TimeZoneConverter {
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  function toLocalTime(instant: Date): string {
    return timeFormat.format(instant);
  }

  function getOffsetMs(timeMs: number): number {
    const instant = new Date(timeMs);
    return parseAsUtc(getLocalDate(instant, timeZone), toLocalTime(instant)) - timeMs;
  }

  function toInstant(localDate: string, localTime: string): string {
    const localTimeMs = parseAsUtc(localDate, localTime);
    const previousOffsetMs = getOffsetMs(localTimeMs - millisecondsInDay);
    const nextOffsetMs = getOffsetMs(localTimeMs + millisecondsInDay);
    const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
      (offsetMs) => getOffsetMs(localTimeMs - offsetMs) === offsetMs,
    );
    return new Date(localTimeMs - (validOffsetMs ?? previousOffsetMs)).toISOString();
  }

  return { toLocalTime, toInstant };
}
