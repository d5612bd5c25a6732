import { and, eq, isNull } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { isAnyOf } from '../../../db/records.ts';
import { clients } from '../../clients/tables.ts';
import { vehicles } from '../../vehicles/tables.ts';
import { toMatchKey } from '../matchKey.ts';
import { addToMultimap } from '../multimap.ts';
import type { ClientValues, VehicleValues } from './columns.ts';

type StoredClient = ClientValues & { id: string };
type StoredVehicle = VehicleValues & { id: string; clientId: string };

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

export interface VehicleDraft extends Draft<StoredVehicle, VehicleValues> {
  /** Computed once, because each row of a fleet is compared with all of its vehicles. */
  keys: { plateKey: string; modelKey: string };
}

export interface ClientDraft extends Draft<StoredClient, ClientValues> {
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

// All of a shop's clients are in memory at once, so no other columns are selected.
async function selectActiveClients({ db, shop }: ShopScope): Promise<StoredClient[]> {
  const { id, name, email, phone, address, preferences } = clients;
  return db
    .select({ id, name, email, phone, address, preferences })
    .from(clients)
    .where(and(eq(clients.shopId, shop.id), isNull(clients.archivedAt)))
    .orderBy(clients.createdAt, id);
}

async function selectActiveVehicles(
  { db, shop }: ShopScope,
  clientIds: string[],
): Promise<StoredVehicle[]> {
  const { id, clientId, year, make, model, color, plate, sizeId, notes } = vehicles;
  return db
    .select({ id, clientId, year, make, model, color, plate, sizeId, notes })
    .from(vehicles)
    .where(
      and(eq(vehicles.shopId, shop.id), isAnyOf(clientId, clientIds), isNull(vehicles.archivedAt)),
    )
    .orderBy(vehicles.createdAt, id);
}

/** Returns the shop's active clients that are `isIncluded`, with their active vehicles, oldest first. */
export async function loadClientDrafts(
  scope: ShopScope,
  isIncluded: (client: StoredClient) => boolean = () => true,
): Promise<(ClientDraft & { stored: StoredClient })[]> {
  const clientRows = (await selectActiveClients(scope)).filter(isIncluded);
  const vehicleRows = await selectActiveVehicles(
    scope,
    clientRows.map(({ id }) => id),
  );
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
