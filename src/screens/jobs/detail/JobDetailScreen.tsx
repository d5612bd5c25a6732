import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import type { Job } from '@/backend/types';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingJobScreen } from '../MissingJobScreen';
import { JobDetail } from './JobDetail';

/**
 * Passes on `job` without its ticks, as the same object until anything else in it changes. The step
 * rows and the progress read ticks from the replica, so a tick renders nothing else.
 */
function JobDetailWithoutTicks({ job }: { job: Job }): ReactElement {
  const nextJob = { ...job, stepChecks: [], updatedAt: job.createdAt };
  const [stableJob, setStableJob] = useState<Job>(nextJob);
  if (!isEqual(stableJob, nextJob)) setStableJob(nextJob);
  return <JobDetail job={stableJob} />;
}

export function JobDetailScreen(): ReactElement {
  const { jobId } = useRouteParams<'JobDetail'>();
  const { record: job, isLoading } = useHistoryRecord('jobs', jobId);
  if (!job) return <MissingJobScreen isLoading={isLoading} />;
  return <JobDetailWithoutTicks key={job.id} job={job} />;
}
