import { and, eq, sql } from 'drizzle-orm';
import type { ShopScope } from '../context.ts';
import { insertRow } from './records.ts';
import { getStatement } from './statements.ts';
import { idempotencyKeys } from './tables.ts';

/** Returns the resource id of an earlier write with the scope's idempotency key. */
export async function findPreviousResourceId(scope: ShopScope): Promise<string | undefined> {
  const { db, shop, userId, idempotencyKey: key } = scope;
  if (key === null) return undefined;
  const statement = getStatement(db, 'select idempotency key', () =>
    db
      .select({ resourceId: idempotencyKeys.resourceId })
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
  return previousWrite?.resourceId;
}

export async function saveIdempotencyKey(scope: ShopScope, resourceId: string): Promise<void> {
  const { userId, idempotencyKey: key } = scope;
  if (key && userId) await insertRow(scope, idempotencyKeys, { userId, key, resourceId });
}
