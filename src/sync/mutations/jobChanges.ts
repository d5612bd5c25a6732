import type { EstimateLine } from '@domain/estimates';
import { createJobPlan, type PricedJobPlan } from '@domain/jobPlan';
import { getJobStockChanges } from '@domain/jobs';
import { applyStockChange } from '@domain/stock';
import type { Job, Schemas } from '@/backend/types';
import type { MutationContext } from '../mutation';
import type { RecordChanges } from '../replica';
import { createRecordFields, patchRecord, type New } from './recordEdits';

export type JobFields = Required<Schemas['JobPatch']>;
export type JobSnapshot = PricedJobPlan & Pick<Schemas['JobSnapshot'], 'taxRate' | 'laborRate'>;
export type NewJob = New<
  JobFields & { clientId: string; vehicleId: string; lines: EstimateLine[]; snapshot?: JobSnapshot }
>;

function withStockEffects(before: Job | null, after: Job, context: MutationContext): RecordChanges {
  const at = before?.completedAt ?? context.editedAt;
  const products = getJobStockChanges(before, after).flatMap((change) =>
    patchRecord(context.replica.products, change.productId, (product) =>
      applyStockChange(product, change, at),
    ),
  );
  return { jobs: [after], products };
}

/** Returns the job `jobId` with `getChanges` applied, and the products whose stock that moves. */
export function changeJob(
  jobId: string,
  context: MutationContext,
  getChanges: (job: Job) => Partial<Job> | null,
): RecordChanges {
  const job = context.replica.jobs.get(jobId);
  return job ? withStockEffects(job, { ...job, ...getChanges(job) }, context) : {};
}

/** Copies the catalog and rates as the phone has them now. */
export function createJobSnapshot(
  terms: { vehicleId: string; lines: EstimateLine[]; taxRate: string },
  { replica, shop }: MutationContext,
): JobSnapshot {
  const sizeId = replica.vehicles.get(terms.vehicleId)?.sizeId ?? null;
  return {
    ...createJobPlan(terms.lines, sizeId, replica),
    taxRate: terms.taxRate,
    laborRate: shop.laborRate ?? null,
  };
}

/** Returns a new scheduled job and the products that it reserves. */
export function addJob(
  { snapshot, ...input }: Omit<NewJob, 'lines'> & Pick<Job, 'estimateId'>,
  context: MutationContext,
): RecordChanges {
  const client = context.replica.clients.get(input.clientId);
  const vehicle = context.replica.vehicles.get(input.vehicleId);
  if (!client || !vehicle || !snapshot) return {};
  const job: Job = {
    ...createRecordFields(context),
    ...input,
    ...snapshot,
    client,
    vehicle,
    status: 'scheduled',
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    stepChecks: [],
    photos: [],
    comments: [],
    inspection: null,
    payments: [],
    invoices: [],
  };
  return withStockEffects(null, job, context);
}

/** Returns the interpolation values that name a job in a mutation's title. */
export function getJobName(jobId: string, { replica }: MutationContext): { name: string } {
  return { name: replica.jobs.get(jobId)?.client.name ?? '' };
}
