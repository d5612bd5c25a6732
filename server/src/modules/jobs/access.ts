import { eq, type SQL } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { createNotFoundProblem, getRow } from '../../db/records.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { Problem } from '../../http/problem.ts';
import { clients } from '../clients/tables.ts';
import { jobs, type JobRow } from './tables.ts';

/** Returns the condition for the jobs that the user may read, or undefined for all of them. */
export function getJobVisibility(context: ShopContext): SQL | undefined {
  if (hasPermission(context.role, 'job:manage')) return undefined;
  return eq(jobs.assigneeId, context.userId);
}

export function canReadJob(context: ShopContext, job: JobRow): boolean {
  return hasPermission(context.role, 'job:manage') || job.assigneeId === context.userId;
}

export async function getReadableJob(context: ShopContext, id: string): Promise<JobRow> {
  const job = await getRow(context, jobs, id);
  if (!canReadJob(context, job)) throw createNotFoundProblem(jobs, id);
  return job;
}

/**
 * Returns a job to which the user may add ticks, usage, photos and comments. A former assignee
 * may, because their phone can send that work after the job was reassigned.
 */
export async function getWorkableJob(context: ShopContext, id: string): Promise<JobRow> {
  const job = await getRow(context, jobs, id);
  if (!canReadJob(context, job) && !job.formerAssigneeIds.includes(context.userId)) {
    throw createNotFoundProblem(jobs, id);
  }
  return job;
}

/** Returns a workable job that can take photos, comments and inspections, which identify a client. */
export async function getDocumentableJob(context: ShopContext, id: string): Promise<JobRow> {
  const job = await getWorkableJob(context, id);
  if ((await getRow(context, clients, job.clientId)).erasedAt) {
    throw new Problem(409, 'client_erased', `The client of job ${id} was erased.`);
  }
  return job;
}
