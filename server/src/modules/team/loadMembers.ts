import { and, eq, getTableColumns } from 'drizzle-orm';
import type { ShopScope } from '../../context.ts';
import { isAnyOf } from '../../db/records.ts';
import { users } from '../auth/tables.ts';
import type { Member } from './schemas.ts';
import { memberships } from './tables.ts';

export function loadMembers({ db, shop }: ShopScope, userIds: string[]): Promise<Member[]> {
  return db
    .select({ ...getTableColumns(memberships), email: users.email, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.id))
    .where(and(eq(memberships.shopId, shop.id), isAnyOf(memberships.id, userIds)));
}
