import { z } from 'zod';
import type { ShopContext } from '../../context.ts';
import { selectRowsById } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { decodeCursor, encodeCursor } from '../../http/cursor.ts';
import { clients } from '../clients/tables.ts';
import { estimates } from '../estimates/tables.ts';
import { loadJobs } from '../jobs/loadJobs.ts';
import { products } from '../products/tables.ts';
import { services } from '../services/tables.ts';
import { getShop } from '../shops/service.ts';
import { sops } from '../sops/tables.ts';
import { loadMembers } from '../team/loadMembers.ts';
import { vehicles } from '../vehicles/tables.ts';
import {
  countVisibleRecords,
  selectChangeKeys,
  type ChangeKey,
  type ChangePosition,
} from './changeKeys.ts';
import type { SyncPage, SyncQuery } from './schemas.ts';
import { tombstones } from './tables.ts';

const cursorSchema = z.object({
  epoch: z.string(),
  seq: z.int().min(0),
  last: z.object({ id: z.guid(), source: z.string().regex(/^[a-z]+$/) }).optional(),
});

/** A cursor holds only for one role, and only until the database is restored. */
function getEpoch({ shop, role }: ShopContext): string {
  return `${shop.syncEpoch}:${role}`;
}

/** Returns null when the phone must pull from zero. */
function getPosition(context: ShopContext, cursor: string | undefined): ChangePosition | null {
  if (!cursor) return null;
  const { epoch, ...position } = decodeCursor(cursor, cursorSchema);
  return epoch === getEpoch(context) && position.seq <= context.shop.changeSeq ? position : null;
}

async function loadChanges(
  context: ShopContext,
  keys: ChangeKey[],
): Promise<Pick<SyncPage, 'changes' | 'tombstones'>> {
  const getIds = (source: string): string[] =>
    keys.filter((key) => key.source === source).map((key) => key.id);
  const memberIds = getIds('members');
  const tombstoneRows = await selectRowsById(context, tombstones, getIds('tombstones'));
  return {
    tombstones: tombstoneRows.map(({ collection, recordId }) => ({ collection, id: recordId })),
    changes: {
      members: memberIds.length > 0 ? await loadMembers(context, memberIds) : [],
      products: await selectRowsById(context, products, getIds('products')),
      sops: await selectRowsById(context, sops, getIds('sops')),
      services: await selectRowsById(context, services, getIds('services')),
      clients: await selectRowsById(context, clients, getIds('clients')),
      vehicles: await selectRowsById(context, vehicles, getIds('vehicles')),
      estimates: await selectRowsById(context, estimates, getIds('estimates')),
      jobs: await loadJobs(context, getIds('jobs')),
    },
  };
}

async function readPage(
  context: ShopContext,
  position: ChangePosition | null,
  limit: number,
): Promise<SyncPage> {
  const shop = await getShop(context, context.shop.id);
  const keys = await selectChangeKeys(context, position ?? { seq: 0 }, limit + 1);
  const lastKey = keys.length > limit ? keys[limit - 1] : undefined;
  const nextPosition: ChangePosition = lastKey
    ? { seq: lastKey.seq, last: { id: lastKey.id, source: lastKey.source } }
    : { seq: shop.changeSeq };
  const loaded = await loadChanges(context, keys.slice(0, limit));
  const hasNewSettings = !position || shop.settingsSeq > position.seq;
  return {
    cursor: encodeCursor({ epoch: getEpoch(context), ...nextPosition }),
    hasMore: lastKey !== undefined,
    isReset: !position,
    totalCount: position ? null : await countVisibleRecords(context),
    role: context.role,
    tombstones: loaded.tombstones,
    changes: { shops: hasNewSettings ? [shop] : [], ...loaded.changes },
  };
}

export async function pullChanges(context: ShopContext, query: SyncQuery): Promise<SyncPage> {
  const position = getPosition(context, query.cursor);
  if (query.cursor && position && !position.last && position.seq === context.shop.changeSeq) {
    return {
      cursor: query.cursor,
      hasMore: false,
      isReset: false,
      totalCount: null,
      role: context.role,
      tombstones: [],
      changes: {},
    };
  }
  // One snapshot for all tables: a write is either wholly before the new cursor or after it.
  return runTransaction(
    context,
    (db) => readPage({ ...context, db }, position, query.limit),
    'snapshot',
  );
}
