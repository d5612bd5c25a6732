import Big from 'big.js';
import { addDaysToDate } from '@domain/dates';
import { countDaysBetween, getPeriod, type Period, type PeriodUnit } from '@domain/periods';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

export const PERIOD_KINDS = ['week', 'month', 'year', 'custom'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export interface ReportPeriod extends Period {
  kind: PeriodKind;
}

export function createReportPeriod(
  kind: Exclude<PeriodKind, 'custom'>,
  date: string,
): ReportPeriod {
  return { kind, ...getPeriod(kind, date) };
}

/** Returns the period of the same kind or length just before (-1) or after (1) `period`. */
export function shiftPeriod(period: ReportPeriod, direction: -1 | 1): ReportPeriod {
  const { kind, from, to } = period;
  if (kind !== 'custom') {
    return createReportPeriod(kind, addDaysToDate(direction < 0 ? from : to, direction));
  }
  const offsetDays = (countDaysBetween(from, to) + 1) * direction;
  return { kind, from: addDaysToDate(from, offsetDays), to: addDaysToDate(to, offsetDays) };
}

/** Returns the previous period, cut to as many days as have passed of `period`. */
export function getComparisonPeriod(period: ReportPeriod, today: string): Period {
  const { from, to } = shiftPeriod(period, -1);
  if (period.to <= today) return { from, to };
  const matchingDate = addDaysToDate(from, countDaysBetween(period.from, today));
  return { from, to: matchingDate < to ? matchingDate : to };
}

/** Returns the change as a percentage of `previous`, or null when `previous` is 0. */
export function calculateChangePercent(current: Big, previous: Big): Big | null {
  return previous.eq(0) ? null : new Big(100).times(current.minus(previous)).div(previous);
}

export function formatPeriod(period: Period, format: Formatter): string {
  const { from, to } = period;
  const isWholeUnit = (unit: PeriodUnit): boolean => {
    const unitPeriod = getPeriod(unit, from);
    return unitPeriod.from === from && unitPeriod.to === to;
  };
  if (from === to) return format.date(from, 'weekdayAndYear');
  if (isWholeUnit('year')) return from.slice(0, 4);
  if (isWholeUnit('month')) return format.date(from, 'monthAndYear');
  const isInOneYear = from.slice(0, 4) === to.slice(0, 4);
  return i18n.t('reports:period.range', {
    from: format.date(from, isInOneYear ? 'monthAndDay' : 'medium'),
    to: format.date(to),
  });
}
