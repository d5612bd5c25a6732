import { millisecondsInMinute } from 'date-fns/constants';
import { addDaysToDate, getLocalDate } from '@domain/dates';
import { calculateJobDurationMin, isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

export type Schedule = Pick<Job, 'scheduledAt' | 'assigneeId'>;

/** A schedule with its length. `jobId` is set when the job already exists. */
export type Booking = Schedule & { durationMin: number; jobId?: string };

const SLOT_MS = 15 * millisecondsInMinute;
const OPENING_TIME = '09:00';
/** Between these times a new job is most likely a walk-in. */
const EARLIEST_TIME = '07:00';
const LATEST_TIME = '19:00';
const FALLBACK_DURATION_MIN = 60;

function getNextSlot(now: Date): string {
  return new Date(Math.ceil(now.getTime() / SLOT_MS) * SLOT_MS).toISOString();
}

/** Returns an unassigned schedule on the shop's `date`: at opening time, or today's next slot. */
export function createScheduleOnDate(date: string, now: Date, format: Formatter): Schedule {
  const isUnderway = date === format.toLocalDate(now) && format.toLocalTime(now) >= EARLIEST_TIME;
  const scheduledAt = isUnderway ? getNextSlot(now) : format.toInstant(date, OPENING_TIME);
  return { scheduledAt, assigneeId: null };
}

/** Returns an unassigned schedule for today, or for tomorrow once the working day is over. */
export function createDefaultSchedule(now: Date, format: Formatter): Schedule {
  const dayOffset = format.toLocalTime(now) < LATEST_TIME ? 0 : 1;
  return createScheduleOnDate(addDaysToDate(format.toLocalDate(now), dayOffset), now, format);
}

/** A `durationMin` of 0, as with custom lines only, still occupies an hour. */
export function getEndTime(scheduledAt: string, durationMin: number): string {
  const durationMs = (durationMin || FALLBACK_DURATION_MIN) * millisecondsInMinute;
  return new Date(Date.parse(scheduledAt) + durationMs).toISOString();
}

export function getJobEndTime(job: Pick<Job, 'scheduledAt' | 'lines'>): string {
  return getEndTime(job.scheduledAt, calculateJobDurationMin(job));
}

export function formatTimeRange(job: Job, format: Formatter): string {
  const start = format.time(job.scheduledAt);
  const end = format.time(getJobEndTime(job));
  return i18n.t('jobs:schedule.timeRange', { start, end });
}

/** Returns the assignee's other open jobs that overlap `booking`, earliest first. */
export function findOverlappingJobs(jobs: Iterable<Job>, booking: Booking): Job[] {
  if (booking.assigneeId === null) return [];
  const endTime = getEndTime(booking.scheduledAt, booking.durationMin);
  return [...jobs]
    .filter((job) => job.assigneeId === booking.assigneeId && job.id !== booking.jobId)
    .filter(isJobOpen)
    .filter((job) => job.scheduledAt < endTime && booking.scheduledAt < getJobEndTime(job))
    .sort(compareScheduledAt);
}

export function compareScheduledAt(
  first: Pick<Job, 'scheduledAt'>,
  second: Pick<Job, 'scheduledAt'>,
): number {
  return Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt);
}

/** A job is overdue once its day has passed in the shop's time zone and it has not started. */
export function isJobOverdue(
  job: Pick<Job, 'status' | 'scheduledAt'>,
  today: string,
  timeZone: string,
): boolean {
  return job.status === 'scheduled' && getLocalDate(job.scheduledAt, timeZone) < today;
}
