import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import type { Storage } from '@/storage/storage';
import { getClosedAt } from '@/sync/recordStorage';
import { compareScheduledAt } from '../schedule/schedule.model';

/** What searching and sorting need, so that closed jobs can stay in SQLite. */
export interface JobSummary
  extends
    Pick<Job, 'id' | 'scheduledAt'>,
    Pick<Job['vehicle'], 'year' | 'make' | 'model' | 'plate'> {
  clientName: string;
  closedAt: string | null;
}

export function selectClosedSummaries(storage: Storage): Promise<JobSummary[]> {
  return storage.query(
    `SELECT id, closed_at AS closedAt, data ->> '$.scheduledAt' AS scheduledAt,
            data ->> '$.client.name' AS clientName, data ->> '$.vehicle.year' AS year,
            data ->> '$.vehicle.make' AS make, data ->> '$.vehicle.model' AS model,
            data ->> '$.vehicle.plate' AS plate
     FROM records WHERE collection = 'jobs' AND closed_at IS NOT NULL`,
  );
}

function toSummary(job: Job): JobSummary {
  const { id, scheduledAt, client, vehicle } = job;
  return { ...vehicle, id, scheduledAt, clientName: client.name, closedAt: getClosedAt(job) };
}

function compareSummaries(first: JobSummary, second: JobSummary): number {
  if (first.closedAt && second.closedAt) return first.closedAt < second.closedAt ? 1 : -1;
  if (first.closedAt || second.closedAt) return first.closedAt ? 1 : -1;
  return compareScheduledAt(first, second);
}

/** Lists open jobs, earliest first, then closed jobs, latest first. */
export function listSummaries(
  jobs: readonly Job[],
  storedSummaries: readonly JobSummary[],
): JobSummary[] {
  return [...jobs.map(toSummary), ...storedSummaries].sort(compareSummaries);
}

export function getJobSearchText(summary: JobSummary): string {
  return [summary.clientName, getVehicleTitle(summary), summary.plate].join(' ');
}
