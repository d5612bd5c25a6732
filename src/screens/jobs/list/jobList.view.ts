import { addDaysToDate } from '@domain/dates';
import type { Job } from '@/backend/types';
import type { ListSection } from '@/components/list/ListScreen';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { getJobDisplayTime } from '../job.view';
import { isJobOverdue } from '../schedule/schedule.model';

export type JobListEntry = Job | ListSection;

const DAYS_PER_WEEK = 7;

function createSection(sectionTitle: string, jobs: readonly Job[]): JobListEntry[] {
  if (jobs.length === 0) return [];
  const sectionDetail = i18n.t('jobs:list.jobCount', { count: jobs.length });
  return [{ sectionTitle, sectionDetail }, ...jobs];
}

/** Keeps the order of `jobs`. An overdue or started job counts as today's, as on the dashboard. */
export function groupJobsByDate(
  jobs: readonly Job[],
  today: string,
  format: Formatter,
): Map<string, Job[]> {
  const jobsByDate = new Map<string, Job[]>();
  for (const job of jobs) {
    const scheduledDate = format.toLocalDate(job.scheduledAt);
    const date = job.status === 'in_progress' || scheduledDate < today ? today : scheduledDate;
    jobsByDate.set(date, [...(jobsByDate.get(date) ?? []), job]);
  }
  return jobsByDate;
}

export function createDayEntries(
  date: string,
  jobs: readonly Job[],
  format: Formatter,
): JobListEntry[] {
  return createSection(format.relativeDay(date), jobs);
}

/** Puts a heading over each day of `jobs`, which are sorted by time, with overdue jobs first. */
export function createAgendaEntries(
  jobs: readonly Job[],
  today: string,
  format: Formatter,
): JobListEntry[] {
  const isOverdue = (job: Job): boolean => isJobOverdue(job, today, format.settings.timeZone);
  const otherJobs = jobs.filter((job) => !isOverdue(job));
  return [
    ...createSection(i18n.t('jobs:overdue'), jobs.filter(isOverdue)),
    ...[...groupJobsByDate(otherJobs, today, format)].flatMap(([date, dayJobs]) =>
      createDayEntries(date, dayJobs, format),
    ),
  ];
}

/** Puts a heading over each month of `jobs`, which are sorted by when they were closed. */
export function createHistoryEntries(jobs: readonly Job[], format: Formatter): JobListEntry[] {
  const months = jobs.map((job) => format.date(getJobDisplayTime(job), 'monthAndYear'));
  return jobs.flatMap((job, index) => {
    const sectionTitle = months[index];
    return sectionTitle && sectionTitle !== months[index - 1] ? [{ sectionTitle }, job] : [job];
  });
}

/** Returns the two lines at the left of a job's row. A date in another year shows that year. */
export function getTimeColumn(
  job: Job,
  format: Formatter,
  { today, isTimeOnly }: { today: string; isTimeOnly: boolean },
): { title: string; caption: string } {
  const instant = getJobDisplayTime(job);
  const date = format.toLocalDate(instant);
  if (isTimeOnly || date === today) {
    const [title = '', ...dayPeriod] = format.time(instant).split(' ');
    return { title, caption: dayPeriod.join(' ') };
  }
  const year = date.slice(0, 4);
  const caption = today.startsWith(year) ? format.time(instant) : year;
  return { title: format.date(date, 'monthAndDay'), caption };
}

/** Returns the seven dates of the week that is `weekOffset` weeks after the one starting `today`. */
export function getWeekDates(today: string, weekOffset: number): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDaysToDate(today, weekOffset * DAYS_PER_WEEK + index),
  );
}
