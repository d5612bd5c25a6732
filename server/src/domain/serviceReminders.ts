import { addDaysToDate } from './dates.ts';
import { countDaysBetween } from './periods.ts';

/** A service is listed this many days before it is due, which leaves time to book it. */
const REMINDER_LEAD_DAYS = 14;
/** A service overdue by more than this has lapsed: it is listed apart and left out of counts. */
const LAPSE_DAYS = 90;

export type DueStatus = 'due' | 'upcoming' | 'lapsed';

export interface ServiceDue {
  dueDate: string;
  /** Negative while the service is upcoming. */
  overdueDays: number;
  status: DueStatus;
}

/** Returns when a repeating service is due again, or null if that is too far ahead to list. */
export function getServiceDue(
  lastServiceDate: string,
  repeatIntervalDays: number,
  today: string,
): ServiceDue | null {
  const dueDate = addDaysToDate(lastServiceDate, repeatIntervalDays);
  const overdueDays = countDaysBetween(dueDate, today);
  // A weekly wash would otherwise be listed again on the day that it was done.
  const leadDays = Math.min(REMINDER_LEAD_DAYS, Math.floor(repeatIntervalDays / 2));
  if (overdueDays < -leadDays) return null;
  if (overdueDays < 0) return { dueDate, overdueDays, status: 'upcoming' };
  return { dueDate, overdueDays, status: overdueDays > LAPSE_DAYS ? 'lapsed' : 'due' };
}
