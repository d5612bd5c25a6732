import { and, eq, gt, lte } from 'drizzle-orm';
import { rm } from 'node:fs/promises';
import type { Dependencies, ShopContext, UserContext } from '../../context.ts';
import { createNotFoundProblem } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { writeShop } from '../../db/writeShop.ts';
import { getPurgeTime, SHOP_PURGE_DELAY_MS } from '../../domain/deletion.ts';
import { getShopMediaDirectory } from '../../media/mediaPaths.ts';
import type { Account } from '../account/schemas.ts';
import { getAccount } from '../account/service.ts';
import { recordActivity } from '../activity/service.ts';
import { endSession } from '../auth/sessions.ts';
import { getUser } from '../auth/users.ts';
import { assertCurrentShop, createShopScope, getShop } from '../shops/service.ts';
import { shops, type ShopRow } from '../shops/tables.ts';
import { renderShopDeletionEmail } from './emails.ts';

/** A shop whose deletion was requested at or before this instant is due for its purge. */
export function getPurgeCutoff({ getNow }: Dependencies): string {
  return new Date(getNow().getTime() - SHOP_PURGE_DELAY_MS).toISOString();
}

/** Closes the shop to every member and ends the requester's session. */
export async function requestShopDeletion(context: ShopContext, shopId: string): Promise<ShopRow> {
  assertCurrentShop(context, shopId);
  const deletionRequestedAt = context.getNow().toISOString();
  const owner = await getUser(context, context.shop.ownerId);
  const requester = await getUser(context, context.userId);
  const purgeAt = getPurgeTime(deletionRequestedAt);
  // The email goes first, so that a shop is never purged without notice to its owner.
  await context.mailer.sendEmail(
    renderShopDeletionEmail(owner.email, context.shop, requester.displayName, purgeAt),
  );
  await writeShop(context, async (write) => {
    await write.db.update(shops).set({ deletionRequestedAt }).where(eq(shops.id, shopId));
    const label = write.shop.name;
    await recordActivity(write, { type: 'shop.deletion_requested', recordId: shopId, label });
    await endSession(write, context.tokenHash);
    return shopId;
  });
  return getShop(context, shopId);
}

export async function cancelShopDeletion(context: UserContext, shopId: string): Promise<Account> {
  const isCancellable = and(
    eq(shops.id, shopId),
    eq(shops.ownerId, context.userId),
    gt(shops.deletionRequestedAt, getPurgeCutoff(context)),
  );
  const [shop] = await context.db.select().from(shops).where(isCancellable);
  if (!shop) throw createNotFoundProblem(shops, shopId);
  await writeShop(createShopScope(context, shop, context.userId), async (write) => {
    const { rowCount } = await write.db
      .update(shops)
      .set({ deletionRequestedAt: null })
      .where(isCancellable);
    if (rowCount === 0) throw createNotFoundProblem(shops, shopId);
    const label = shop.name;
    await recordActivity(write, { type: 'shop.deletion_cancelled', recordId: shopId, label });
    return shopId;
  });
  return getAccount(context, context.userId);
}

/**
 * Deletes the files and rows of a shop that is due. The shop's row goes last and takes the other
 * rows with it, so an interrupted purge is found again and repeated.
 */
export async function purgeShop(dependencies: Dependencies, shopId: string): Promise<void> {
  const isDue = and(
    eq(shops.id, shopId),
    lte(shops.deletionRequestedAt, getPurgeCutoff(dependencies)),
  );
  await runTransaction(dependencies, async (db) => {
    const [shop] = await db.select({ id: shops.id }).from(shops).where(isDue).for('update');
    if (!shop) return;
    await rm(getShopMediaDirectory(dependencies.config, shopId), { recursive: true, force: true });
    await db.delete(shops).where(eq(shops.id, shopId));
  });
}
