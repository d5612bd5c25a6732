import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { listRecords, type Page } from '../../db/pages.ts';
import { getRow, insertRecord, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import {
  applyJobAction,
  getJobStockChanges,
  isJobOpen,
  type JobAction,
} from '../../domain/jobs.ts';
import type { PageQuery } from '../../http/inputSchemas.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { changeStock } from '../stock/ledger.ts';
import { insertTombstone } from '../sync/tombstones.ts';
import { getClientVehicle } from '../vehicles/service.ts';
import { canReadJob, getJobVisibility, getReadableJob, getWorkableJob } from './access.ts';
import { resolveAssigneeId } from './assignees.ts';
import { assembleJobs, loadJob } from './loadJobs.ts';
import type { Job, JobPatch, JobState, NewJob } from './schemas.ts';
import { assertSnapshotInShop, createSnapshot } from './snapshot.ts';
import { jobs, type JobRow } from './tables.ts';

const ACTIVITY_TYPE_BY_ACTION = {
  start: 'job.started',
  complete: 'job.completed',
  cancel: 'job.cancelled',
} as const;

export async function listJobs(context: ShopContext, query: PageQuery): Promise<Page<Job>> {
  const page = await listRecords(context, jobs, query, getJobVisibility(context));
  return { ...page, items: await assembleJobs(context, page.items) };
}

export async function getJob(context: ShopContext, id: string): Promise<Job> {
  await getReadableJob(context, id);
  return loadJob(context, id);
}

export function assertJobOpen(job: JobRow): void {
  if (!isJobOpen(job)) {
    throw new Problem(409, `job_${job.status}`, `Job ${job.id} is ${job.status}.`);
  }
}

/** Saves `changes` to `job`, with their effect on reservations and on the stock ledger. */
export async function saveJob(write: Write, job: JobRow, changes: Partial<JobRow>): Promise<void> {
  await updateRecord(write, jobs, job.id, changes);
  const stockChanges = getJobStockChanges(job, { ...job, ...changes });
  // A correction is dated when the product was used, since a later count may already include it.
  const editedAt = job.completedAt ?? write.editedAt;
  await changeStock({ ...write, editedAt }, stockChanges, { reason: 'job', jobId: job.id });
}

/** Inserts a scheduled job with its snapshot, reserves its concentrate, and returns its id. */
export async function insertJob(
  write: Write,
  { snapshot, ...input }: NewJob & { estimateId?: string; taxRate: string },
): Promise<string> {
  const { sizeId } = await getClientVehicle(write, input);
  if (snapshot) await assertSnapshotInShop(write, snapshot);
  const job = {
    ...input,
    ...(snapshot ?? (await createSnapshot(write, input, sizeId))),
    assigneeId: await resolveAssigneeId(write, input.assigneeId),
    status: 'scheduled' as const,
  };
  const jobId = await insertRecord(write, jobs, job);
  await changeStock(write, getJobStockChanges(null, job), { reason: 'job', jobId });
  return jobId;
}

export async function createJob(context: ShopContext, input: NewJob): Promise<Job> {
  const jobId = await writeShop(context, async (write) => {
    const id = await insertJob(write, { ...input, taxRate: write.shop.taxRate });
    await recordClientActivity(write, 'job.created', { id, clientId: input.clientId });
    return id;
  });
  return loadJob(context, jobId);
}

/** Takes `job` off its assignee's phone while still accepting the work queued there. */
export async function releaseAssignee(write: Write, job: JobRow): Promise<void> {
  if (!job.assigneeId) return;
  const formerAssigneeIds = [...new Set([...job.formerAssigneeIds, job.assigneeId])];
  await updateRecord(write, jobs, job.id, { assigneeId: null, formerAssigneeIds });
  await insertTombstone(write, { collection: 'jobs', recordId: job.id, userId: job.assigneeId });
}

export async function updateJob(context: ShopContext, id: string, patch: JobPatch): Promise<Job> {
  await writeShop(context, async (write) => {
    const job = await getRow(write, jobs, id);
    const changes = selectLatestEdits(job.fieldEditedAt, patch, write.editedAt);
    const edited = { ...job, ...changes };
    if (edited.discount !== job.discount) assertJobOpen(job);
    if (edited.assigneeId !== job.assigneeId) {
      changes.assigneeId = await resolveAssigneeId(write, edited.assigneeId);
      await releaseAssignee(write, job);
      await recordClientActivity(write, 'job.assigned', job);
    }
    if (edited.scheduledAt !== job.scheduledAt) {
      await recordClientActivity(write, 'job.rescheduled', job);
    }
    await updateRecord(write, jobs, id, changes);
    return id;
  });
  return loadJob(context, id);
}

export async function runJobAction(
  context: ShopContext,
  id: string,
  action: JobAction,
): Promise<Job | JobState> {
  // A repeated idempotency key skips the access check, so the response is for the key's own job.
  const jobId = await writeShop(context, async (write) => {
    const job = await getWorkableJob(write, id);
    if (!canReadJob(write, job)) {
      throw new Problem(409, 'job_reassigned', `Job ${id} is no longer assigned to the user.`);
    }
    const nextJob = applyJobAction(job, action, write.editedAt);
    if (!nextJob) {
      const code = job.status === 'scheduled' ? 'job_not_started' : `job_${job.status}`;
      throw new Problem(409, code, `Cannot ${action} job ${id}, which is ${job.status}.`);
    }
    const { status, startedAt, completedAt, cancelledAt } = nextJob;
    if (nextJob !== job) await saveJob(write, job, { status, startedAt, completedAt, cancelledAt });
    if (status !== job.status) {
      await recordClientActivity(write, ACTIVITY_TYPE_BY_ACTION[action], job);
    }
    return id;
  });
  const job = await getRow(context, jobs, jobId);
  return canReadJob(context, job) ? loadJob(context, jobId) : { id: jobId, status: job.status };
}
