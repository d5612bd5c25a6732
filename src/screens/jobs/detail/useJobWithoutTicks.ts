import isEqual from 'fast-deep-equal';
import { useRef } from 'react';
import type { Job } from '@/backend/types';
import { useReplica } from '@/hooks/useReplica';

/**
 * Returns the job with empty `stepChecks`, as the same object until anything else in it changes.
 * The step rows and the progress read ticks from the replica, so a tick renders nothing else.
 */
export function useJobWithoutTicks(jobId: string): Job | undefined {
  const jobRef = useRef<Job>(undefined);
  return useReplica(({ jobs }) => {
    const job = jobs.get(jobId);
    const nextJob = job && { ...job, stepChecks: [], updatedAt: job.createdAt };
    if (!isEqual(jobRef.current, nextJob)) jobRef.current = nextJob;
    return jobRef.current;
  });
}
