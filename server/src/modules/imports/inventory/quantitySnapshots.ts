import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { MILLISECONDS_PER_DAY } from '../../../domain/dates.ts';
import { quantitySnapshots } from '../tables.ts';

/** An export or import is recent while it is one of the shop's last 20, for at most 90 days. */
const RECENT_SNAPSHOT_COUNT = 20;
const RECENT_DURATION_MS = 90 * MILLISECONDS_PER_DAY;

/** Records the quantities in a file that was exported or imported. */
export async function saveQuantitySnapshot(
  { db, shop, createId, getNow }: ShopScope,
  qtyByProductId: Record<string, string>,
): Promise<void> {
  if (Object.keys(qtyByProductId).length === 0) return;
  const isInShop = eq(quantitySnapshots.shopId, shop.id);
  const idsToKeep = db
    .select({ id: quantitySnapshots.id })
    .from(quantitySnapshots)
    .where(isInShop)
    .orderBy(desc(quantitySnapshots.createdAt))
    .limit(RECENT_SNAPSHOT_COUNT - 1);
  await db
    .delete(quantitySnapshots)
    .where(and(isInShop, notInArray(quantitySnapshots.id, idsToKeep)));
  await db
    .insert(quantitySnapshots)
    .values({ id: createId(), shopId: shop.id, qtyByProductId, createdAt: getNow().toISOString() });
}

/** Returns the ids of the products whose given quantity is in a recent export or import. */
export async function findRecentQuantities(
  { db, shop, getNow }: ShopScope,
  qtyByProductId: Record<string, string>,
): Promise<Set<string>> {
  if (Object.keys(qtyByProductId).length === 0) return new Set();
  const recentSince = new Date(getNow().getTime() - RECENT_DURATION_MS).toISOString();
  const { rows } = await db.execute<{ key: string }>(sql`
    select key, value from json_each_text(${JSON.stringify(qtyByProductId)})
    intersect
    select key, value from ${quantitySnapshots}, json_each_text(${quantitySnapshots.qtyByProductId})
    where ${quantitySnapshots.shopId} = ${shop.id} and ${quantitySnapshots.createdAt} > ${recentSince}`);
  return new Set(rows.map((row) => row.key));
}
