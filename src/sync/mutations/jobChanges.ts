import type { EstimateLine } from '@domain/estimates';
import { createJobPlan } from '@domain/jobPlan';
import { getJobStockChanges } from '@domain/jobs';
import { applyStockChange } from '@domain/stock';
import type { Job, Schemas } from '@/backend/types';
import type { MutationContext } from '../mutation';
import type { RecordChanges } from '../replica';
import { createRecordFields, patchRecord, type New } from './recordEdits';

export type JobFields = Required<Schemas['JobPatch']>;
export type NewJob = New<
  JobFields & { clientId: string; vehicleId: string; lines: EstimateLine[] }
>;

function withStockEffects(before: Job | null, after: Job, context: MutationContext): RecordChanges {
  const products = getJobStockChanges(before, after).flatMap((change) =>
    patchRecord(context.replica.products, change.productId, (product) =>
      applyStockChange(product, change, context.editedAt),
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

/** Returns a new scheduled job, snapshotted as the server will, and the products it reserves. */
export function addJob(
  input: NewJob & Pick<Job, 'estimateId' | 'taxRate'>,
  context: MutationContext,
): RecordChanges {
  const { replica, shop } = context;
  const client = replica.clients.get(input.clientId);
  const vehicle = replica.vehicles.get(input.vehicleId);
  if (!client || !vehicle) return {};
  const job: Job = {
    ...createRecordFields(context),
    ...input,
    ...createJobPlan(input.lines, vehicle.sizeId, replica),
    client,
    vehicle,
    laborRate: shop.laborRate,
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
