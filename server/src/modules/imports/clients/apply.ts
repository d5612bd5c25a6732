import { sql } from 'drizzle-orm';
import { drainInBatches } from '../../../batches.ts';
import type { Write } from '../../../context.ts';
import type { FieldEditTimes } from '../../../db/fieldEdits.ts';
import { isAnyOf, updateRecords } from '../../../db/records.ts';
import { CLIENT_IMPORT_FIELDS, VEHICLE_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { newClientSchema } from '../../clients/schemas.ts';
import { clients } from '../../clients/tables.ts';
import { jobs } from '../../jobs/tables.ts';
import { newVehicleSchema } from '../../vehicles/schemas.ts';
import { vehicles } from '../../vehicles/tables.ts';
import { bulkInsertRecords, bulkUpdateRecords, createEditTimes } from '../bulkRecords.ts';
import type { ClientDraft, Draft } from './drafts.ts';

function getEditedRecords<Stored, Values extends object>(
  write: Write,
  drafts: Draft<Stored, Values>[],
): (Stored & { fieldEditedAt: FieldEditTimes })[] {
  const editedAt = write.getNow().toISOString();
  return drafts.flatMap(({ stored, changedValues }) =>
    stored && Object.keys(changedValues).length > 0
      ? { fieldEditedAt: createEditTimes(changedValues, editedAt), ...stored, ...changedValues }
      : [],
  );
}

async function insertNewRecords(write: Write, drafts: ClientDraft[]): Promise<void> {
  const newClients = await drainInBatches(
    drafts.filter((draft) => !draft.stored),
    ({ id, changedValues }) => ({ ...newClientSchema.parse(changedValues), id }),
  );
  const newVehiclesByClient = await drainInBatches([...drafts], (client) =>
    client.vehicles
      .filter((draft) => !draft.stored)
      .map(({ id, changedValues }) => ({
        ...newVehicleSchema.parse({ clientId: client.id, ...changedValues }),
        id,
      })),
  );
  await bulkInsertRecords(write, clients, CLIENT_IMPORT_FIELDS, newClients);
  const vehicleFields = [...VEHICLE_IMPORT_FIELDS, 'clientId'] as const;
  await bulkInsertRecords(write, vehicles, vehicleFields, newVehiclesByClient.flat());
}

async function updateStoredRecords(write: Write, drafts: ClientDraft[]): Promise<void> {
  const vehicleDrafts = drafts.flatMap((draft) => draft.vehicles);
  const editedClients = getEditedRecords(write, drafts);
  const editedVehicles = getEditedRecords(write, vehicleDrafts);
  await bulkUpdateRecords(write, clients, CLIENT_IMPORT_FIELDS, editedClients);
  await bulkUpdateRecords(write, vehicles, VEHICLE_IMPORT_FIELDS, editedVehicles);

  // Jobs carry the client's contact and the vehicle's description, so they change with them.
  const clientIds = editedClients.map((client) => client.id);
  const vehicleIds = editedVehicles.map((vehicle) => vehicle.id);
  const isAffected = sql`(${isAnyOf(jobs.clientId, clientIds)} or ${isAnyOf(jobs.vehicleId, vehicleIds)})`;
  await updateRecords(write, jobs, isAffected);
}

export async function saveDrafts(write: Write, drafts: ClientDraft[]): Promise<void> {
  await insertNewRecords(write, drafts);
  await updateStoredRecords(write, drafts);
}
