import type { Job, Shop } from '@/backend/types';
import { IN_JSON_ARRAY } from '@/screens/shared/sqlFragments';
import type { Storage } from '@/storage/storage';

const WORK_FIELDS = ['sops', 'stepChecks', 'photos', 'comments', 'inspection'] as const;

/** A job without the fields that take most of its size and that no figure needs. */
export type BilledJob = Omit<Job, (typeof WORK_FIELDS)[number]>;

/** Every job on the phone: those in SQLite, overridden by those that a queued mutation changed. */
export interface JobHistory {
  storage: Storage;
  shop: Pick<Shop, 'currency' | 'timeZone'>;
  pendingJobs: readonly BilledJob[];
}

/** Keeps the work between two reads, during which the UI waits, to about two frames. */
export const JOB_PAGE_SIZE = 50;

const WORK_FIELD_PATHS = WORK_FIELDS.map((field) => `'$.${field}'`).join(', ');

export function getPendingIdsJson({ pendingJobs }: JobHistory): string {
  return JSON.stringify(pendingJobs.map((job) => job.id));
}

async function selectJobs(
  storage: Storage,
  condition: string,
  param: string,
): Promise<BilledJob[]> {
  const rows = await storage.query<{ json: string }>(
    `SELECT json_remove(data, ${WORK_FIELD_PATHS}) AS json FROM records
     WHERE collection = 'jobs' AND ${condition}`,
    [param],
  );
  return rows.map(({ json }) => JSON.parse(json));
}

/** Returns the jobs as the server last sent them, in no particular order. */
export function selectStoredJobs(storage: Storage, ids: readonly string[]): Promise<BilledJob[]> {
  return selectJobs(storage, `id ${IN_JSON_ARRAY}`, JSON.stringify(ids));
}

export async function listClientJobs(history: JobHistory, clientId: string): Promise<BilledJob[]> {
  const storedJobs = await selectJobs(history.storage, 'client_id = ?', clientId);
  const pendingJobs = history.pendingJobs.filter((job) => job.clientId === clientId);
  return [...new Map([...storedJobs, ...pendingJobs].map((job) => [job.id, job])).values()];
}
