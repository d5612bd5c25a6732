import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { UserContext, Write } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { runTransaction } from '../../db/transaction.ts';
import { Problem } from '../../http/problem.ts';
import { writeUserShops } from '../account/service.ts';
import { activities } from '../activity/tables.ts';
import { users } from '../auth/tables.ts';
import { shops } from '../shops/tables.ts';
import { getMember } from '../team/loadMembers.ts';
import { archiveMember } from '../team/service.ts';
import { memberships } from '../team/tables.ts';
import { getPurgeCutoff, purgeShop } from './shopDeletion.ts';

async function anonymizeMember(write: Write, userId: string): Promise<void> {
  const member = await getMember(write, userId);
  if (member.archivedAt) await updateRecord(write, memberships, userId);
  else await archiveMember(write, member);
  await write.db
    .update(activities)
    .set({ label: '' })
    .where(and(eq(activities.shopId, write.shop.id), eq(activities.recordId, userId)));
}

/** Only the owner can cancel a shop's deletion, so their closed shops are purged with them. */
async function purgeOwnedShops(context: UserContext): Promise<void> {
  const { db, userId } = context;
  const isOwned = eq(shops.ownerId, userId);
  if ((await db.$count(shops, and(isOwned, isNull(shops.deletionRequestedAt)))) > 0) {
    throw new Problem(409, 'user_owns_shop', `User ${userId} owns a shop that is still open.`);
  }
  const closedShops = await db
    .update(shops)
    .set({ deletionRequestedAt: getPurgeCutoff(context) })
    .where(and(isOwned, isNotNull(shops.deletionRequestedAt)))
    .returning({ id: shops.id });
  for (const shop of closedShops) await purgeShop(context, shop.id);
}

/** Deletes the user and their sessions. Their work stays in each shop, with no name on it. */
export async function deleteAccount(context: UserContext): Promise<void> {
  const { userId } = context;
  await purgeOwnedShops(context);
  await runTransaction(context, async (db) => {
    await writeUserShops({ ...context, db }, userId, (write) => anonymizeMember(write, userId));
    await db.delete(users).where(eq(users.id, userId));
  });
}
