import { Mutex } from 'async-mutex';
import { and, eq, sql } from 'drizzle-orm';
import type { ShopScope, Write } from '../context.ts';
import { Problem } from '../http/problem.ts';
import { shops } from '../modules/shops/tables.ts';
import { insertRow } from './records.ts';
import { getStatement } from './statements.ts';
import { idempotencyKeys } from './tables.ts';
import { runTransaction } from './transaction.ts';

const mutexesByShopId = new Map<string, Mutex>();

/** Queues a shop's writers here, so that those waiting for its row lock hold no connection. */
async function runExclusive<Result>(shopId: string, task: () => Promise<Result>): Promise<Result> {
  const mutex = mutexesByShopId.get(shopId) ?? new Mutex();
  mutexesByShopId.set(shopId, mutex);
  try {
    return await mutex.runExclusive(task);
  } finally {
    if (!mutex.isLocked()) mutexesByShopId.delete(shopId);
  }
}

async function applyOnce<Context extends ShopScope>(
  write: Write<Context>,
  apply: (write: Write<Context>) => Promise<string>,
): Promise<string> {
  const { db, shop, userId, idempotencyKey: key } = write;
  if (key === null || userId === null) return apply(write);

  const statement = getStatement(db, 'select idempotency key', () =>
    db
      .select()
      .from(idempotencyKeys)
      .where(
        and(
          eq(idempotencyKeys.shopId, sql.placeholder('shopId')),
          eq(idempotencyKeys.userId, sql.placeholder('userId')),
          eq(idempotencyKeys.key, sql.placeholder('key')),
        ),
      ),
  );
  const [previousWrite] = await statement.execute({ shopId: shop.id, userId, key });
  if (previousWrite) return previousWrite.resourceId;

  const resourceId = await apply(write);
  await insertRow(write, idempotencyKeys, { userId, key, resourceId });
  return resourceId;
}

/**
 * Runs `apply` in the shop's write transaction and returns the resource id that it returns.
 *
 * Incrementing `changeSeq` locks the shop's row, so a shop's writes run one at a time and commit in
 * `changeSeq` order. A repeated idempotency key skips `apply` and returns the first resource id.
 */
export function writeShop<Context extends ShopScope>(
  context: Context,
  apply: (write: Write<Context>) => Promise<string>,
): Promise<string> {
  return runExclusive(context.shop.id, () =>
    runTransaction(context, async (db) => {
      const statement = getStatement(db, 'increment change sequence', () =>
        db
          .update(shops)
          .set({ changeSeq: sql`${shops.changeSeq} + 1` })
          .where(eq(shops.id, sql.placeholder('id')))
          .returning(),
      );
      const [shop] = await statement.execute({ id: context.shop.id });
      if (!shop) throw new Problem(404, 'not_found', `Shop ${context.shop.id} does not exist.`);
      return applyOnce({ ...context, db, shop, changeSeq: shop.changeSeq }, apply);
    }),
  );
}
