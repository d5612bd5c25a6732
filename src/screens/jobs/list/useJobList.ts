import { useMemo } from 'react';
import { isJobOpen, type JobStatus } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { useClosedRecords } from '@/hooks/useHistory';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { compareScheduledAt, isJobOverdue } from '../schedule/schedule.model';
import {
  createAgendaEntries,
  createDayEntries,
  createHistoryEntries,
  groupJobsByDate,
  type JobListEntry,
} from './jobList.view';

export interface JobList {
  entries: JobListEntry[];
  /** Undefined until the jobs are on the phone. */
  counts?: { scheduled: number; started: number; today: number };
  /** Returns the number of open jobs on the shop's `date`. */
  getJobCount(date: string): number;
  isUnderDayHeading(job: Job): boolean;
  isLoading: boolean;
  hasMore: boolean;
  loadMore?: () => void;
}

/** Lists the jobs with `status`, or every open job on `date` when one is given. */
export function useJobList(status: JobStatus, date: string | null): JobList {
  const format = useFormat();
  const today = useToday();
  const jobs = useActiveRecords('jobs');
  const isLoading = useIsLoading('jobs');
  const history = useClosedRecords('jobs', {
    status: status === 'cancelled' ? 'cancelled' : 'completed',
  });
  const openJobs = useMemo(() => jobs.filter(isJobOpen).sort(compareScheduledAt), [jobs]);
  const openJobsByDate = useMemo(
    () => groupJobsByDate(openJobs, today, format),
    [openJobs, today, format],
  );
  const scheduledJobs = openJobs.filter((job) => job.status === 'scheduled');
  const startedJobs = openJobs.filter((job) => job.status === 'in_progress');
  const isHistory = !isJobOpen({ status });
  const getJobCount = (day: string): number => openJobsByDate.get(day)?.length ?? 0;

  function createEntries(): JobListEntry[] {
    if (isHistory) return createHistoryEntries(history.records, format);
    if (date) return createDayEntries(date, openJobsByDate.get(date) ?? [], format);
    return status === 'scheduled' ? createAgendaEntries(scheduledJobs, today, format) : startedJobs;
  }

  return {
    entries: createEntries(),
    counts: isLoading
      ? undefined
      : { scheduled: scheduledJobs.length, started: startedJobs.length, today: getJobCount(today) },
    getJobCount,
    isUnderDayHeading: (job) =>
      status === 'scheduled' &&
      job.status === 'scheduled' &&
      !isJobOverdue(job, today, format.settings.timeZone),
    isLoading: isLoading || (isHistory && history.isLoading),
    hasMore: isHistory && history.hasMore,
    loadMore: isHistory ? history.loadMore : undefined,
  };
}
