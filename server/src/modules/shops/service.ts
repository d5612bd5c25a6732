import { eq } from 'drizzle-orm';
import type { Dependencies, ShopContext, ShopScope } from '../../context.ts';
import { selectLatestEdits } from '../../db/fieldEdits.ts';
import { createNotFoundProblem, insertRecord } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { writeShop } from '../../db/writeShop.ts';
import { recordActivity } from '../activity/service.ts';
import { memberships } from '../team/tables.ts';
import type { NewShop, ShopPatch } from './schemas.ts';
import { shops, type ShopRow } from './tables.ts';

export async function getShop({ db }: Dependencies, shopId: string): Promise<ShopRow> {
  const [shop] = await db.select().from(shops).where(eq(shops.id, shopId));
  if (!shop) throw createNotFoundProblem(shops, shopId);
  return shop;
}

/** Returns the scope for work in `shop` that no member's request to that shop started. */
export function createShopScope(
  dependencies: Dependencies,
  shop: ShopRow,
  userId: string | null,
): ShopScope {
  const editedAt = dependencies.getNow().toISOString();
  return { ...dependencies, shop, userId, editedAt, idempotencyKey: null };
}

/** Throws a 404 problem unless `shopId`, from a route's path, is the request's shop. */
export function assertCurrentShop(context: ShopContext, shopId: string): void {
  if (shopId !== context.shop.id) throw createNotFoundProblem(shops, shopId);
}

export async function createShop(
  dependencies: Dependencies,
  ownerId: string,
  input: NewShop & { needsNameReview?: boolean },
): Promise<ShopRow> {
  const id = input.id ?? dependencies.createId();
  const createdAt = dependencies.getNow().toISOString();
  await runTransaction(dependencies, async (db) => {
    await db.insert(shops).values({ ...input, id, ownerId, createdAt });
    const shop = await getShop({ ...dependencies, db }, id);
    await writeShop(createShopScope({ ...dependencies, db }, shop, ownerId), async (write) => {
      await insertRecord(write, memberships, { id: ownerId, role: 'owner', status: 'active' });
      await recordActivity(write, { type: 'shop.created', recordId: id, label: shop.name });
      return id;
    });
  });
  return getShop(dependencies, id);
}

export async function updateShop(
  context: ShopContext,
  shopId: string,
  patch: ShopPatch,
): Promise<ShopRow> {
  assertCurrentShop(context, shopId);
  await writeShop(context, async (write) => {
    const changes = selectLatestEdits(write.shop.fieldEditedAt, patch, write.editedAt);
    const needsNameReview = write.shop.needsNameReview && patch.name === undefined;
    await write.db
      .update(shops)
      .set({ ...changes, needsNameReview, settingsSeq: write.changeSeq })
      .where(eq(shops.id, shopId));
    const label = changes.name ?? write.shop.name;
    await recordActivity(write, { type: 'shop.updated', recordId: shopId, label });
    return shopId;
  });
  return getShop(context, shopId);
}
