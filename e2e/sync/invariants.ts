import assert from 'node:assert/strict';
import { sumDecimals } from '@domain/decimal';
import { isJobOpen } from '@domain/jobs';
import type { Job, Product, Schemas, SyncPage } from '@/backend/types';
import type { Mutation } from '@/sync/mutation';
import { getClosedAt } from '@/sync/recordStorage';
import {
  COLLECTIONS,
  type Collection,
  type RecordOf,
  EMPTY_REPLICA,
  mergeChanges,
  type Replica,
} from '@/sync/replica';
import type { ApiClient } from '../../dev/api/apiClient.ts';
import type { Phone } from './phone.ts';

const getId = ({ id }) => id;

/** The writes that create something, each with the way to its id in the payload. */
const CREATED_ID_GETTERS = {
  createProduct: getId,
  receiveStock: getId,
  countStock: getId,
  createClient: getId,
  createVehicle: getId,
  createEstimate: getId,
  createJob: getId,
  addJobPhoto: getId,
  createComment: getId,
  recordPayment: ({ payment }) => payment.id,
};

/** The edits that record one activity event each time they apply. */
const ACTIVITY_TYPES: Record<string, string> = {
  updateProduct: 'product.updated',
  updateService: 'service.updated',
  updateClient: 'client.updated',
  markEstimateSent: 'estimate.sent',
  acceptEstimate: 'estimate.accepted',
  recordPayment: 'job.payment_recorded',
  signInspection: 'job.inspected',
};

async function pullServerReplica(api: ApiClient): Promise<Replica> {
  let page = await api.get<SyncPage>('/sync');
  let replica = mergeChanges(EMPTY_REPLICA, page.changes);
  while (page.hasMore) {
    page = await api.get<SyncPage>(`/sync?cursor=${page.cursor}`);
    replica = mergeChanges(replica, page.changes);
  }
  return replica;
}

/** Each write either took effect exactly once, or took none and is in "Not saved". */
export async function assertWritesAppliedOnce(
  api: ApiClient,
  writes: Mutation[],
  rejectedIds: Set<string>,
): Promise<void> {
  const server = await pullServerReplica(api);
  // An accepted estimate's job shares its id, and must not count as a second estimate.
  const records = COLLECTIONS.flatMap((collection) => [...server[collection].values()]).map(
    (record) => (record.estimateId ? { ...record, id: null } : record),
  );
  const serverJson = JSON.stringify([records, await api.list('/stock-movements')]);
  for (const { id, type, payload } of writes) {
    const createdId = CREATED_ID_GETTERS[type]?.(payload);
    if (!createdId) continue;
    const effectCount = serverJson.split(`"id":"${createdId}"`).length - 1;
    const expectedCount = rejectedIds.has(id) ? 0 : 1;
    assert.equal(
      effectCount,
      expectedCount,
      `${type} applied ${effectCount} times, not ${expectedCount}`,
    );
  }

  const events = await api.list<Schemas['Activity']>('/activity');
  for (const [type, activityType] of Object.entries(ACTIVITY_TYPES)) {
    const savedCount = writes.filter(
      (write) => write.type === type && !rejectedIds.has(write.id),
    ).length;
    const effectCount = events.filter((event) => event.type === activityType).length;
    assert.equal(
      effectCount,
      savedCount,
      `${type} applied ${effectCount} times, not ${savedCount}`,
    );
  }
}

function sumUsages(
  jobs: Job[],
  product: Product,
  field: 'concentratePlanned' | 'concentrateUsed',
): string {
  const usages = jobs.flatMap((job) =>
    job.usages.filter((usage) => usage.productId === product.id),
  );
  return sumDecimals(usages.map((usage) => usage[field])).toFixed();
}

export async function assertStockEqualsLedger(api: ApiClient): Promise<void> {
  const server = await pullServerReplica(api);
  const jobs = [...server.jobs.values()];
  const completedJobs = jobs.filter((job) => job.status === 'completed');
  const allMovements = await api.list<Schemas['StockMovement']>('/stock-movements');
  for (const product of server.products.values()) {
    const movements = allMovements.filter(({ productId }) => productId === product.id);
    const jobMovements = movements.filter(({ reason }) => reason === 'job');
    assert.deepEqual(
      {
        qtyOnHand: product.qtyOnHand,
        qtyReserved: product.qtyReserved,
        deducted: sumDecimals(jobMovements.map(({ delta }) => delta))
          .neg()
          .toFixed(),
      },
      {
        qtyOnHand: sumDecimals(movements.map(({ delta }) => delta)).toFixed(),
        qtyReserved: sumUsages(jobs.filter(isJobOpen), product, 'concentratePlanned'),
        deducted: sumUsages(completedJobs, product, 'concentrateUsed'),
      },
    );
  }
}

function isLoadedOnDemand(collection: Collection, record: RecordOf<Collection>): boolean {
  const isDeletedEstimate =
    collection === 'estimates' && 'archivedAt' in record && record.archivedAt !== null;
  return isDeletedEstimate || getClosedAt(record) !== null;
}

/** SQLite holds exactly what a new phone would pull, and the screens' replica agrees with it. */
export async function assertReplicaEqualsServer(phone: Phone): Promise<void> {
  const server = await pullServerReplica(phone.member.api);
  for (const collection of COLLECTIONS) {
    const rows = await phone.runtime.storage.query<{ id: string; data: string }>(
      'SELECT id, data FROM records WHERE collection = ?',
      [collection],
    );
    assert.deepEqual(
      new Map(rows.map(({ id, data }) => [id, JSON.parse(data)])),
      server[collection],
    );

    const shown = phone.getReplica()[collection];
    const expected = [...server[collection]].filter(
      ([id, record]) => shown.has(id) || !isLoadedOnDemand(collection, record),
    );
    assert.deepEqual(shown, new Map(expected));
  }
}
