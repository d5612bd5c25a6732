import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { addDaysToDate, getLocalDate } from '@domain/dates';
import { i18n } from './i18n';
import { createTimeZoneConverter } from './timeZoneConverter';

export interface DateSettings {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
}

/** A `Date` or an ISO 8601 instant. */
type Instant = Date | string;

const DATE_STYLES = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayAndYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  monthAndDay: { month: 'short', day: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'short' },
  day: { day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** `value` is an instant or a calendar date (`YYYY-MM-DD`), which no time zone shifts. */
  date(value: Instant, style?: DateStyle): string;
  relativeDay(value: Instant, now?: Date): string;
  /** `value` is an instant or a local time (`HH:mm`). */
  time(value: Instant): string;
  dateTime(instant: Instant): string;
  timeAgo(instant: Instant, now?: Date): string;
  /** Returns the shop's calendar date (`YYYY-MM-DD`) at `instant`. */
  toLocalDate(instant: Instant): string;
  /** Returns the shop's local time (`HH:mm`) at `instant`. */
  toLocalTime(instant: Instant): string;
  /** Returns the ISO 8601 instant of the shop's `localDate` and `localTime`. */
  toInstant(localDate: string, localTime: string): string;
}

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const LOCAL_TIME_PATTERN = /^\d{2}:\d{2}$/;

export function createDateFormatter({
  locale,
  timeZone,
  uses24HourClock,
}: DateSettings): DateFormatter {
  const converter = createTimeZoneConverter(timeZone);
  // Values are converted to the shop's local date or time first, then formatted as if in UTC.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function toLocalDate(value: Instant): string {
    const isLocalDate = typeof value === 'string' && LOCAL_DATE_PATTERN.test(value);
    return isLocalDate ? value : getLocalDate(value, timeZone);
  }

  function toLocalTime(value: Instant): string {
    const isLocalTime = typeof value === 'string' && LOCAL_TIME_PATTERN.test(value);
    return isLocalTime ? value : converter.toLocalTime(new Date(value));
  }

  function formatDate(value: Instant, style: DateStyle = 'medium'): string {
    const dateFormat =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(style, dateFormat);
    return dateFormat.format(new Date(toLocalDate(value)));
  }

  function formatTime(value: Instant): string {
    // ICU versions differ in the kind of space that they put before AM and PM.
    return timeFormat.format(new Date(`2000-01-01T${toLocalTime(value)}:00Z`)).replace(/\s/g, ' ');
  }

  function formatRelativeDay(value: Instant, now = new Date()): string {
    const date = toLocalDate(value);
    const today = toLocalDate(now);
    if (date === today) return i18n.t('format.today');
    if (date === addDaysToDate(today, 1)) return i18n.t('format.tomorrow');
    if (date === addDaysToDate(today, -1)) return i18n.t('format.yesterday');
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'weekdayAndDate' : 'weekdayAndYear');
  }

  function formatTimeAgo(instant: Instant, now = new Date()): string {
    const minuteCount = differenceInMinutes(now, instant);
    const hourCount = Math.floor(minuteCount / 60);
    const dayCount = Math.floor(hourCount / 24);
    if (minuteCount < 1) return i18n.t('format.justNow');
    if (hourCount < 1) return i18n.t('format.minutesAgo', { count: minuteCount });
    if (dayCount < 1) return i18n.t('format.hoursAgo', { count: hourCount });
    if (dayCount < 7) return i18n.t('format.daysAgo', { count: dayCount });
    return formatDate(instant);
  }

  return {
    date: formatDate,
    relativeDay: formatRelativeDay,
    time: formatTime,
    dateTime: (instant) =>
      i18n.t('format.dateTime', { date: formatDate(instant), time: formatTime(instant) }),
    timeAgo: formatTimeAgo,
    toLocalDate,
    toLocalTime,
    toInstant: converter.toInstant,
  };
}
