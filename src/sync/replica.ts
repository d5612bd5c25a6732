import type { SyncPage } from '@/backend/types';

export type Collection = keyof SyncPage['changes'];

export type RecordOf<Name extends Collection> = NonNullable<SyncPage['changes'][Name]>[number];

/** The shop's records by id, archived ones included. Closed jobs and estimates load on demand. */
export type Replica = { [Name in Collection]: ReadonlyMap<string, RecordOf<Name>> };

/** Records to insert or replace. */
export type RecordChanges = { [Name in Collection]?: RecordOf<Name>[] };

export const COLLECTIONS = [
  'shops',
  'members',
  'products',
  'sops',
  'services',
  'clients',
  'vehicles',
  'estimates',
  'jobs',
] as const satisfies Collection[];

export const EMPTY_REPLICA: Replica = {
  shops: new Map(),
  members: new Map(),
  products: new Map(),
  sops: new Map(),
  services: new Map(),
  clients: new Map(),
  vehicles: new Map(),
  estimates: new Map(),
  jobs: new Map(),
};

/** Returns `replica` with `changes`. A collection without changes keeps its identity. */
export function mergeChanges(replica: Replica, changes: RecordChanges): Replica {
  let merged = replica;
  for (const collection of COLLECTIONS) {
    const records = changes[collection];
    if (!records?.length) continue;
    const recordsById = new Map<string, RecordOf<Collection>>(replica[collection]);
    for (const record of records) recordsById.set(record.id, record);
    merged = { ...merged, [collection]: recordsById };
  }
  return merged;
}

export function removeRecords(replica: Replica, tombstones: SyncPage['tombstones']): Replica {
  return tombstones.reduce((remaining, { collection, id }) => {
    const recordsById = new Map(remaining[collection]);
    return recordsById.delete(id) ? { ...remaining, [collection]: recordsById } : remaining;
  }, replica);
}

const activeRecordsByMap = new WeakMap<object, unknown[]>();

/** Returns the records that are not archived. The array is the same until the collection changes. */
export function getActiveRecords<Item extends { archivedAt: string | null }>(
  recordsById: ReadonlyMap<string, Item>,
): Item[] {
  if (!activeRecordsByMap.has(recordsById)) {
    const records = [...recordsById.values()].filter((record) => record.archivedAt === null);
    activeRecordsByMap.set(recordsById, records);
  }
  return activeRecordsByMap.get(recordsById) as Item[];
}
