import { and, eq, getTableColumns } from 'drizzle-orm';
import type { ShopScope } from '../../context.ts';
import { createNotFoundProblem, isAnyOf } from '../../db/records.ts';
import { users } from '../auth/tables.ts';
import type { Member } from './schemas.ts';
import { memberships } from './tables.ts';

export async function loadMembers({ db, shop }: ShopScope, userIds: string[]): Promise<Member[]> {
  const members = await db
    .select({ ...getTableColumns(memberships), email: users.email, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.id))
    .where(and(eq(memberships.shopId, shop.id), isAnyOf(memberships.id, userIds)))
    .orderBy(memberships.createdAt, memberships.id);
  // Inviting an address must not reveal the name on its account.
  return members.map((member) =>
    member.status === 'invited' ? { ...member, displayName: member.email } : member,
  );
}

export async function getMember(scope: ShopScope, userId: string): Promise<Member> {
  const [member] = await loadMembers(scope, [userId]);
  if (!member) throw createNotFoundProblem(memberships, userId);
  return member;
}
