import { eq, isNull, sql } from 'drizzle-orm';
import type { ShopContext, Write } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, insertRecord, updateRecord, updateRecords } from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import type { ActivityType } from '../../domain/activity.ts';
import { recordActivity } from '../activity/service.ts';
import { jobs } from '../jobs/tables.ts';
import { vehicles } from '../vehicles/tables.ts';
import type { ClientPatch, NewClient } from './schemas.ts';
import { clients, type ClientRow } from './tables.ts';

/** Records an event about a client, or about their estimate or job, under the client's name. */
export async function recordClientActivity(
  write: Write,
  type: ActivityType,
  record: { id: string; clientId: string },
): Promise<void> {
  const { name } = await getRow(write, clients, record.clientId);
  await recordActivity(write, {
    type,
    recordId: record.id,
    label: name,
    clientId: record.clientId,
  });
}

export function createClient(context: ShopContext, input: NewClient): Promise<ClientRow> {
  return createRow(context, clients, async (write) => {
    const id = await insertRecord(write, clients, input);
    await recordClientActivity(write, 'client.created', { id, clientId: id });
    return id;
  });
}

export function updateClient(
  context: ShopContext,
  id: string,
  patch: ClientPatch,
): Promise<ClientRow> {
  return editRow(context, clients, id, async (write, client) => {
    const changes = selectLatestEdits(client.fieldEditedAt, patch, write.editedAt);
    await updateRecord(write, clients, id, changes);
    // Jobs carry the client's contact, so they change with it.
    await updateRecords(write, jobs, eq(jobs.clientId, id));
    await recordClientActivity(write, 'client.updated', { id, clientId: id });
  });
}

export async function archiveClient(context: ShopContext, id: string): Promise<void> {
  await editRow(context, clients, id, async (write, client) => {
    if (client.archivedAt) return;
    const archived = { archivedAt: write.editedAt };
    await updateRecord(write, clients, id, archived);
    const isActiveVehicle = sql`${eq(vehicles.clientId, id)} and ${isNull(vehicles.archivedAt)}`;
    await updateRecords(write, vehicles, isActiveVehicle, archived);
    await recordClientActivity(write, 'client.deleted', { id, clientId: id });
  });
}
