import { and, eq, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, isAnyOf, selectRows, updateRecord, type ShopTable } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { isJobOpen } from '../../domain/jobs.ts';
import { Problem } from '../../http/problem.ts';
import { deletePhotoFiles } from '../../media/photoFiles.ts';
import { activities } from '../activity/tables.ts';
import { recordClientActivity } from '../clients/service.ts';
import { clients } from '../clients/tables.ts';
import { comments } from '../comments/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { importPreviews } from '../imports/tables.ts';
import { inspections } from '../inspections/tables.ts';
import { invoices } from '../invoices/tables.ts';
import { jobs } from '../jobs/tables.ts';
import { payments } from '../payments/tables.ts';
import { photos } from '../photos/tables.ts';
import { vehicles } from '../vehicles/tables.ts';

const ERASED_CONTACT = { name: 'Erased client', email: null, phone: null, address: null };
const ERASED_VEHICLE = { make: 'Erased', model: 'vehicle', year: null, color: null, plate: null };
const ERASED_JOB_SITE = { address: null, lat: null, lng: null };

/** Dates `values` now, so that an edit still queued on a phone cannot restore what they erase. */
function withEditTimes<Values extends object>(
  write: Write,
  row: { fieldEditedAt: Record<string, string> },
  values: Values,
): Values & { fieldEditedAt: Record<string, string> } {
  return {
    ...values,
    ...selectLatestEdits(row.fieldEditedAt, values, write.getNow().toISOString()),
  };
}

async function eraseJobs(write: Write, clientId: string): Promise<void> {
  const { db, config, shop } = write;
  const clientJobs = await selectRows(write, jobs, { where: eq(jobs.clientId, clientId) });
  if (clientJobs.some(isJobOpen)) {
    throw new Problem(409, 'client_has_open_jobs', `Client ${clientId} has a job that is open.`);
  }
  for (const job of clientJobs) {
    const values = withEditTimes(write, job, { ...ERASED_JOB_SITE, notes: '' });
    await updateRecord(write, jobs, job.id, values);
  }

  const jobIds = clientJobs.map((job) => job.id);
  const isOfJobs = (table: ShopTable & { jobId: AnyPgColumn }): SQL | undefined =>
    and(eq(table.shopId, shop.id), isAnyOf(table.jobId, jobIds));
  await db.delete(comments).where(isOfJobs(comments));
  await db.delete(inspections).where(isOfJobs(inspections));
  await db.update(payments).set({ reference: null }).where(isOfJobs(payments));
  await db
    .update(invoices)
    .set({ billTo: ERASED_CONTACT, vehicle: ERASED_VEHICLE, notes: '' })
    .where(isOfJobs(invoices));
  const deletedPhotos = await db.delete(photos).where(isOfJobs(photos)).returning();
  const storageKeys = deletedPhotos.map((photo) => photo.storageKey);
  await deletePhotoFiles(config, shop.id, storageKeys);
}

async function eraseRecords(write: Write, clientId: string): Promise<void> {
  const client = await getRow(write, clients, clientId);
  const archivedAt = write.getNow().toISOString();
  const clientValues = withEditTimes(write, client, { ...ERASED_CONTACT, preferences: '' });
  await updateRecord(write, clients, clientId, {
    ...clientValues,
    archivedAt,
    erasedAt: archivedAt,
  });

  const isClientVehicle = eq(vehicles.clientId, clientId);
  for (const vehicle of await selectRows(write, vehicles, { where: isClientVehicle })) {
    const values = withEditTimes(write, vehicle, { ...ERASED_VEHICLE, notes: '' });
    await updateRecord(write, vehicles, vehicle.id, { ...values, archivedAt });
  }
  const isClientEstimate = eq(estimates.clientId, clientId);
  for (const estimate of await selectRows(write, estimates, { where: isClientEstimate })) {
    const values = withEditTimes(write, estimate, { notes: '' });
    await updateRecord(write, estimates, estimate.id, { ...values, clientReply: null, archivedAt });
  }
  await write.db
    .update(activities)
    .set({ label: ERASED_CONTACT.name })
    .where(and(eq(activities.shopId, write.shop.id), eq(activities.clientId, clientId)));
  // An unconfirmed import holds the rows of its file, any of which can be this client.
  await write.db
    .delete(importPreviews)
    .where(and(eq(importPreviews.shopId, write.shop.id), eq(importPreviews.kind, 'clients')));
}

/** Removes what identifies a client. The services and amounts stay, so the books still add up. */
export async function eraseClient(context: ShopContext, clientId: string): Promise<void> {
  await writeShop(context, async (write) => {
    await eraseRecords(write, clientId);
    await recordClientActivity(write, 'client.erased', { id: clientId, clientId });
    // A rollback cannot restore files, so the step that deletes them comes last.
    await eraseJobs(write, clientId);
    return clientId;
  });
}
