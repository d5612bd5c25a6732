import { eq } from 'drizzle-orm';
import type { ShopContext, ShopScope } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { getRow, insertRecord, updateRecord, updateRecords } from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import { getLocalDate } from '../../domain/dates.ts';
import { getMaxVehicleYear } from '../../domain/vehicles.ts';
import { Problem } from '../../http/problem.ts';
import { jobs } from '../jobs/tables.ts';
import type { NewVehicle, VehiclePatch } from './schemas.ts';
import { vehicles, type VehicleRow } from './tables.ts';

function assertValidYear({ getNow, shop }: ShopScope, year: number | null | undefined): void {
  const maxYear = getMaxVehicleYear(getLocalDate(getNow(), shop.timeZone));
  if (year && year > maxYear) {
    const message = `Must be at most ${maxYear}`;
    throw new Problem(422, 'validation_failed', `year: ${message}`, {
      errors: [{ field: 'year', message }],
    });
  }
}

/** Returns the vehicle of an estimate or a job. Throws a problem unless it is the client's. */
export async function getClientVehicle(
  scope: ShopScope,
  { clientId, vehicleId }: { clientId: string; vehicleId: string },
): Promise<VehicleRow> {
  const vehicle = await getRow(scope, vehicles, vehicleId);
  if (vehicle.clientId !== clientId) {
    const detail = `Vehicle ${vehicleId} does not belong to client ${clientId}.`;
    throw new Problem(422, 'vehicle_client_mismatch', detail);
  }
  return vehicle;
}

export async function createVehicle(context: ShopContext, input: NewVehicle): Promise<VehicleRow> {
  assertValidYear(context, input.year);
  return createRow(context, vehicles, (write) => insertRecord(write, vehicles, input));
}

export async function updateVehicle(
  context: ShopContext,
  id: string,
  patch: VehiclePatch,
): Promise<VehicleRow> {
  assertValidYear(context, patch.year);
  return editRow(context, vehicles, id, async (write, vehicle) => {
    const changes = selectLatestEdits(vehicle.fieldEditedAt, patch, write.editedAt);
    await updateRecord(write, vehicles, id, changes);
    // Jobs carry the vehicle's description, so they change with it.
    await updateRecords(write, jobs, eq(jobs.vehicleId, id));
  });
}

export async function archiveVehicle(context: ShopContext, id: string): Promise<void> {
  await editRow(context, vehicles, id, async (write, { archivedAt }) => {
    await updateRecord(write, vehicles, id, { archivedAt: archivedAt ?? write.editedAt });
  });
}
