import type { ComponentType, ReactElement } from 'react';
import type { Job } from '@/backend/types';
import { useRecord } from '@/hooks/useReplica';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingJobScreen } from '@/screens/jobs/MissingJobScreen';

interface JobRouteProps {
  content: ComponentType<{ job: Job }>;
}

/** Renders `content` with the job that the route's `jobId` names, which may be a closed one. */
export function JobRoute({ content: Content }: JobRouteProps): ReactElement {
  const { jobId } = useRouteParams<'JobDetail'>();
  const job = useRecord('jobs', jobId);
  return job ? <Content job={job} /> : <MissingJobScreen jobId={jobId} />;
}
