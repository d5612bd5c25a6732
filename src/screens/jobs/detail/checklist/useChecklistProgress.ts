import { useShallow } from 'zustand/react/shallow';
import type { JobSop } from '@domain/jobs';
import { useReplica } from '@/hooks/useReplica';
import { getChecklistProgress, type ChecklistProgress } from '../../job.view';

/** Renders its caller again only when the number of ticked steps in `sops` changes. */
export function useChecklistProgress(jobId: string, sops: JobSop[]): ChecklistProgress {
  return useReplica(
    useShallow(({ jobs }) =>
      getChecklistProgress({ sops, stepChecks: jobs.get(jobId)?.stepChecks ?? [] }),
    ),
  );
}
