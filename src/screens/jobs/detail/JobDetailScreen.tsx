import type { ReactElement } from 'react';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingJobScreen } from '../MissingJobScreen';
import { JobDetail } from './JobDetail';
import { useJobWithoutTicks } from './useJobWithoutTicks';

export function JobDetailScreen(): ReactElement {
  const { jobId } = useRouteParams<'JobDetail'>();
  const job = useJobWithoutTicks(jobId);
  return job ? <JobDetail key={jobId} job={job} /> : <MissingJobScreen jobId={jobId} />;
}
