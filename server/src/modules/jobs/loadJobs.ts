import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ShopScope } from '../../context.ts';
import {
  createNotFoundProblem,
  getRowMap,
  selectRowsByColumn,
  selectRowsById,
  type Row,
  type ShopTable,
} from '../../db/records.ts';
import { clients } from '../clients/tables.ts';
import { comments } from '../comments/tables.ts';
import { inspections } from '../inspections/tables.ts';
import { invoices } from '../invoices/tables.ts';
import { payments } from '../payments/tables.ts';
import { photos } from '../photos/tables.ts';
import { vehicles } from '../vehicles/tables.ts';
import type { Job } from './schemas.ts';
import { jobs, type JobRow } from './tables.ts';

async function selectChildrenByJobId<Table extends ShopTable & { jobId: AnyPgColumn }>(
  scope: ShopScope,
  table: Table,
  jobIds: string[],
  sortColumn: AnyPgColumn,
): Promise<Map<unknown, Row<Table>[]>> {
  const rows = await selectRowsByColumn(scope, table, table.jobId, jobIds, sortColumn);
  const rowsByJobId = new Map<unknown, Row<Table>[]>(jobIds.map((jobId) => [jobId, []]));
  for (const row of rows) rowsByJobId.get(row.jobId)?.push(row);
  return rowsByJobId;
}

/** Returns whole jobs, with their client, vehicle and children, in a fixed number of queries. */
export async function assembleJobs(scope: ShopScope, rows: JobRow[]): Promise<Job[]> {
  if (rows.length === 0) return [];
  const jobIds = rows.map((job) => job.id);
  const clientIds = rows.map((job) => job.clientId);
  const vehicleIds = rows.map((job) => job.vehicleId);
  const clientsById = await getRowMap(scope, clients, clientIds);
  const vehiclesById = await getRowMap(scope, vehicles, vehicleIds);
  const children = {
    photos: await selectChildrenByJobId(scope, photos, jobIds, photos.takenAt),
    comments: await selectChildrenByJobId(scope, comments, jobIds, comments.at),
    inspections: await selectChildrenByJobId(scope, inspections, jobIds, inspections.id),
    payments: await selectChildrenByJobId(scope, payments, jobIds, payments.paidAt),
    invoices: await selectChildrenByJobId(scope, invoices, jobIds, invoices.number),
  };

  return rows.map((job) => {
    const client = clientsById.get(job.clientId);
    const vehicle = vehiclesById.get(job.vehicleId);
    if (!client || !vehicle) throw new Error(`Job ${job.id} has no client or vehicle row.`);
    return {
      ...job,
      client,
      vehicle,
      photos: children.photos.get(job.id) ?? [],
      comments: children.comments.get(job.id) ?? [],
      inspection: children.inspections.get(job.id)?.[0] ?? null,
      payments: children.payments.get(job.id) ?? [],
      invoices: children.invoices.get(job.id) ?? [],
    };
  });
}

export async function loadJobs(scope: ShopScope, ids: string[]): Promise<Job[]> {
  return assembleJobs(scope, await selectRowsById(scope, jobs, ids));
}

/** Returns one whole job. The caller has checked that the user may read it. */
export async function loadJob(scope: ShopScope, id: string): Promise<Job> {
  const [job] = await loadJobs(scope, [id]);
  if (!job) throw createNotFoundProblem(jobs, id);
  return job;
}
