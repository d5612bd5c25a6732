import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies, UserContext, Write } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { getPurgeTime } from '../../domain/deletion.ts';
import { getUser, updateUser } from '../auth/users.ts';
import { createShopScope } from '../shops/service.ts';
import { shops } from '../shops/tables.ts';
import { memberships } from '../team/tables.ts';
import type { Account } from './schemas.ts';

export async function getAccount(dependencies: Dependencies, userId: string): Promise<Account> {
  const user = await getUser(dependencies, userId);
  const rows = await dependencies.db
    .select({
      shopId: shops.id,
      shopName: shops.name,
      role: memberships.role,
      status: memberships.status,
      deletionRequestedAt: shops.deletionRequestedAt,
    })
    .from(memberships)
    .innerJoin(shops, eq(shops.id, memberships.shopId))
    .where(and(eq(memberships.id, userId), isNull(memberships.archivedAt)))
    .orderBy(memberships.createdAt, shops.name);
  const now = dependencies.getNow().toISOString();
  return {
    user: { ...user, hasPassword: user.passwordHash !== null },
    memberships: rows.filter((row) => row.deletionRequestedAt === null),
    closedShops: rows.flatMap(({ shopId, shopName, role, deletionRequestedAt }) => {
      if (role !== 'owner' || deletionRequestedAt === null) return [];
      const purgeAt = getPurgeTime(deletionRequestedAt);
      return purgeAt > now ? [{ shopId, shopName, purgeAt }] : [];
    }),
  };
}

/** Runs `apply` in the write transaction of each shop that `userId` is or was a member of. */
export async function writeUserShops(
  dependencies: Dependencies,
  userId: string,
  apply: (write: Write) => Promise<void>,
): Promise<void> {
  const rows = await dependencies.db
    .select({ shop: shops })
    .from(memberships)
    .innerJoin(shops, eq(shops.id, memberships.shopId))
    .where(eq(memberships.id, userId))
    // A fixed order keeps two transactions from locking the same shops crosswise.
    .orderBy(shops.id);
  for (const { shop } of rows) {
    await writeShop(createShopScope(dependencies, shop, userId), async (write) => {
      await apply(write);
      return userId;
    });
  }
}

export async function renameUser(context: UserContext, displayName: string): Promise<Account> {
  const { userId } = context;
  await updateUser(context, userId, { displayName });
  await writeUserShops(context, userId, (write) => updateRecord(write, memberships, userId));
  return getAccount(context, userId);
}
