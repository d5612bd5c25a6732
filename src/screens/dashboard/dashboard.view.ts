import { getLocalDate } from '@domain/dates';
import { getEstimateStatus, isEstimateClosed } from '@domain/estimates';
import { isJobOpen } from '@domain/jobs';
import type { Estimate, Job } from '@/backend/types';
import { compareScheduledAt, isJobOverdue } from '@/screens/jobs/schedule/schedule.model';

export interface Agenda {
  /** Jobs in progress, then overdue jobs, then the rest of today's. */
  todayJobs: Job[];
  upcomingJobs: Job[];
  inProgressCount: number;
  overdueCount: number;
}

export function getAgenda(jobs: readonly Job[], today: string, timeZone: string): Agenda {
  const openJobs = jobs.filter(isJobOpen).sort(compareScheduledAt);
  const inProgressJobs = openJobs.filter((job) => job.status === 'in_progress');
  const scheduledJobs = openJobs.filter((job) => job.status === 'scheduled');
  const firstUpcomingIndex = scheduledJobs.findIndex(
    (job) => getLocalDate(job.scheduledAt, timeZone) > today,
  );
  const dueJobs =
    firstUpcomingIndex < 0 ? scheduledJobs : scheduledJobs.slice(0, firstUpcomingIndex);
  return {
    todayJobs: [...inProgressJobs, ...dueJobs],
    upcomingJobs: scheduledJobs.slice(dueJobs.length),
    inProgressCount: inProgressJobs.length,
    overdueCount: dueJobs.filter((job) => isJobOverdue(job, today, timeZone)).length,
  };
}

export interface OpenEstimates {
  /** The client has answered, and the shop has yet to book or close the estimate. */
  replied: Estimate[];
  awaitingReply: Estimate[];
}

/** Both lists start with the estimate that expires first. */
export function getOpenEstimates(estimates: readonly Estimate[], today: string): OpenEstimates {
  const open = estimates
    .filter((estimate) => !isEstimateClosed(estimate))
    .sort((a, b) => (a.validUntil < b.validUntil ? -1 : 1));
  return {
    replied: open.filter((estimate) => estimate.clientReply),
    awaitingReply: open.filter(
      (estimate) => !estimate.clientReply && getEstimateStatus(estimate, today) === 'sent',
    ),
  };
}
