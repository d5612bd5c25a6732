export const MILLISECONDS_PER_DAY = 86_400_000;

const dateTimeFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  let dateTimeFormat = dateTimeFormatsByTimeZone.get(timeZone);
  if (!dateTimeFormat) {
    dateTimeFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateTimeFormatsByTimeZone.set(timeZone, dateTimeFormat);
  }
  return dateTimeFormat;
}

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in the IANA `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  const [month, day, year] = getDateTimeFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Adds `dayCount` days to a calendar date (`YYYY-MM-DD`). */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
