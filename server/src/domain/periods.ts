import { addDaysToDate, getLocalDate, MILLISECONDS_PER_DAY } from './dates.ts';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/** A range of calendar dates (`YYYY-MM-DD`) that includes both ends. */
export interface Period {
  from: string;
  to: string;
}

/** A range of ISO 8601 instants that includes `start` and excludes `end`. */
export interface InstantRange {
  start: string;
  end: string;
}

/** Every UTC offset in use is a multiple of this. */
const OFFSET_STEP_MS = 15 * 60_000;
const OFFSET_STEPS_PER_DAY = MILLISECONDS_PER_DAY / OFFSET_STEP_MS;

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the day, the week from Monday, the month or the year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: string): Period {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const from = addDaysToDate(date, -((new Date(date).getUTCDay() + 6) % 7));
      return { from, to: addDaysToDate(from, 6) };
    }
    case 'month': {
      const from = `${date.slice(0, 7)}-01`;
      const nextMonthStart = `${addDaysToDate(from, 31).slice(0, 7)}-01`;
      return { from, to: addDaysToDate(nextMonthStart, -1) };
    }
    case 'year':
      return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
  }
}

/** Returns the unit that divides `period` into a number of parts that a chart can show. */
export function getBucketUnit(period: Period): PeriodUnit {
  const dayCount = countDaysBetween(period.from, period.to) + 1;
  if (dayCount <= 31) return 'day';
  if (dayCount <= 26 * 7) return 'week';
  return dayCount <= 2 * 366 ? 'month' : 'year';
}

/** Divides `period` into calendar units. The first and the last are cut to its ends. */
export function splitPeriod(period: Period, unit: PeriodUnit): Period[] {
  const parts: Period[] = [];
  let from = period.from;
  while (from <= period.to) {
    const { to } = getPeriod(unit, from);
    parts.push({ from, to: to < period.to ? to : period.to });
    from = addDaysToDate(to, 1);
  }
  return parts;
}

/** Returns the first instant of `date` in `timeZone`, also where a clock change skips midnight. */
export function getStartOfDate(date: string, timeZone: string): string {
  const getInstant = (step: number): Date => new Date(Date.parse(date) + step * OFFSET_STEP_MS);
  let lowStep = -OFFSET_STEPS_PER_DAY;
  let highStep = OFFSET_STEPS_PER_DAY;
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (getLocalDate(getInstant(middleStep), timeZone) < date) lowStep = middleStep + 1;
    else highStep = middleStep;
  }
  return getInstant(lowStep).toISOString();
}

export function getInstantRange(period: Period, timeZone: string): InstantRange {
  return {
    start: getStartOfDate(period.from, timeZone),
    end: getStartOfDate(addDaysToDate(period.to, 1), timeZone),
  };
}

export function isInRange(instant: string | null, { start, end }: InstantRange): boolean {
  return instant !== null && instant >= start && instant < end;
}
