import { Mutex } from 'async-mutex';
import type { ShopScope, Write } from '../context.ts';
import { findPreviousResourceId, saveIdempotencyKey } from './idempotency.ts';
import { lockShop } from './lockShop.ts';
import { getRow, type Row, type ShopTable } from './records.ts';
import { runTransaction, sendStatement } from './transaction.ts';

type Apply<Context extends ShopScope> = (write: Write<Context>) => Promise<string>;

const mutexesByShopId = new Map<string, Mutex>();

/** Queues a shop's writers here, so that those waiting for its row lock hold no connection. */
async function runShopTransaction<Context extends ShopScope, Result>(
  context: Context,
  task: (scope: Context) => Promise<Result>,
): Promise<Result> {
  const shopId = context.shop.id;
  const mutex = mutexesByShopId.get(shopId) ?? new Mutex();
  mutexesByShopId.set(shopId, mutex);
  try {
    return await mutex.runExclusive(() =>
      runTransaction(context, (db) => task({ ...context, db })),
    );
  } finally {
    if (!mutex.isLocked()) mutexesByShopId.delete(shopId);
  }
}

/** Locks the shop and runs `apply`, unless its idempotency key was used. `read` runs under the lock. */
async function applyOnce<Context extends ShopScope, Input>(
  scope: Context,
  read: () => Promise<Input>,
  apply: (write: Write<Context>, input: Input) => Promise<string>,
): Promise<string> {
  // One round trip. PostgreSQL runs the statements in this order.
  const [shop, previousResourceId, input] = await Promise.all([
    lockShop(scope),
    findPreviousResourceId(scope),
    read(),
  ]);
  if (previousResourceId) return previousResourceId;

  const resourceId = await apply({ ...scope, shop, changeSeq: shop.changeSeq }, input);
  await saveIdempotencyKey(scope, resourceId);
  return resourceId;
}

/** Runs `task` in the shop's transaction, and reads the row whose id it returns along with the commit. */
async function commitAndGetRow<Context extends ShopScope, Table extends ShopTable>(
  context: Context,
  table: Table,
  task: (scope: Context) => Promise<string>,
): Promise<Row<Table>> {
  const { pendingRow } = await runShopTransaction(context, async (scope) => {
    const pendingRow = getRow(scope, table, await task(scope));
    await sendStatement(scope.db, () => pendingRow);
    return { pendingRow };
  });
  return pendingRow;
}

async function readNothing(): Promise<void> {}

/**
 * Runs `apply` in the shop's write transaction and returns the resource id that it returns.
 *
 * Incrementing `changeSeq` locks the shop's row, so a shop's writes run one at a time and commit in
 * `changeSeq` order. A repeated idempotency key skips `apply` and returns the first resource id.
 */
export function writeShop<Context extends ShopScope>(
  context: Context,
  apply: Apply<Context>,
): Promise<string> {
  return runShopTransaction(context, (scope) => applyOnce(scope, readNothing, apply));
}

/** A `writeShop` that returns the row of `table` whose id `apply` returns. */
export function createRow<Context extends ShopScope, Table extends ShopTable>(
  context: Context,
  table: Table,
  apply: Apply<Context>,
): Promise<Row<Table>> {
  return commitAndGetRow(context, table, (scope) => applyOnce(scope, readNothing, apply));
}

/** A `writeShop` that gives `edit` the row with `id`, and returns that row as `edit` left it. */
export function editRow<Context extends ShopScope, Table extends ShopTable>(
  context: Context,
  table: Table,
  id: string,
  edit: (write: Write<Context>, row: Row<Table>) => Promise<void>,
): Promise<Row<Table>> {
  return commitAndGetRow(context, table, async (scope) => {
    await applyOnce(
      scope,
      () => getRow(scope, table, id),
      async (write, row) => {
        await edit(write, row);
        return id;
      },
    );
    return id;
  });
}
