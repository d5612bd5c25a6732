import { isNull } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { selectRows } from '../../../db/records.ts';
import { clients, type ClientRow } from '../../clients/tables.ts';
import { vehicles, type VehicleRow } from '../../vehicles/tables.ts';
import { toMatchKey } from '../matchKey.ts';
import { addToMultimap } from '../multimap.ts';
import type { ClientValues, VehicleValues } from './columns.ts';

/** A record of the shop, or one that the file adds, with the changes of the rows read so far. */
export interface Draft<Stored, Values> {
  id: string;
  stored?: Stored;
  changedValues: Partial<Values>;
  /** The line of the first row that refers to the record. */
  lineNumber?: number;
  /** The id that a row gave it. */
  fileId?: string;
}

export interface VehicleDraft extends Draft<VehicleRow, VehicleValues> {
  /** Computed once, because each row of a fleet is compared with all of its vehicles. */
  keys: { plateKey: string; modelKey: string };
}

export interface ClientDraft extends Draft<ClientRow, ClientValues> {
  vehicles: VehicleDraft[];
}

export function getDraftValues<Values>(draft: Draft<Values, Values>): Partial<Values> {
  return { ...draft.stored, ...draft.changedValues };
}

export function getVehicleKeys(values: Partial<VehicleValues>): VehicleDraft['keys'] {
  return {
    plateKey: toMatchKey(values.plate).replace(/[\s-]/g, ''),
    modelKey: `${toMatchKey(values.make)}/${toMatchKey(values.model)}`,
  };
}

/** Returns the shop's active clients with their active vehicles, oldest first. */
export async function loadClientDrafts(
  scope: ShopScope,
): Promise<(ClientDraft & { stored: ClientRow })[]> {
  const clientRows = await selectRows(scope, clients, {
    where: isNull(clients.archivedAt),
    orderBy: [clients.createdAt, clients.id],
  });
  const vehicleRows = await selectRows(scope, vehicles, {
    where: isNull(vehicles.archivedAt),
    orderBy: [vehicles.createdAt, vehicles.id],
  });
  const vehiclesByClientId = new Map<string, VehicleDraft[]>();
  for (const stored of vehicleRows) {
    addToMultimap(vehiclesByClientId, stored.clientId, {
      id: stored.id,
      stored,
      changedValues: {},
      keys: getVehicleKeys(stored),
    });
  }
  return clientRows.map((stored) => ({
    id: stored.id,
    stored,
    changedValues: {},
    vehicles: vehiclesByClientId.get(stored.id) ?? [],
  }));
}
