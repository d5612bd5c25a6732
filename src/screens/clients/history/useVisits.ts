import { useCallback, useMemo } from 'react';
import { useActiveRecords } from '@/hooks/useReplica';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import type { Storage } from '@/storage/storage';
import { selectVisits } from './selectVisits';
import { mergeVisits, type Visit } from './visits.model';

/** Returns the client's completed jobs, newest first, or undefined while they load. */
export function useVisits(clientId: string): Visit[] | undefined {
  const jobs = useActiveRecords('jobs');
  const storedVisits = useStorageQuery(
    useCallback((storage: Storage) => selectVisits(storage, clientId), [clientId]),
  );
  return useMemo(() => {
    const clientJobs = jobs.filter((job) => job.clientId === clientId);
    return storedVisits && mergeVisits(storedVisits, clientJobs);
  }, [storedVisits, jobs, clientId]);
}
