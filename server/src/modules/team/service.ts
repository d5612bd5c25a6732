import { and, eq, inArray } from 'drizzle-orm';
import type { ShopContext, UserContext, Write } from '../../context.ts';
import { listRecords, type Page } from '../../db/pages.ts';
import { selectRows, updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import type { ActivityType } from '../../domain/activity.ts';
import type { StaffRole } from '../../domain/team.ts';
import type { PageQuery } from '../../http/inputSchemas.ts';
import { Problem } from '../../http/problem.ts';
import type { Account } from '../account/schemas.ts';
import { getAccount } from '../account/service.ts';
import { recordActivity } from '../activity/service.ts';
import { releaseAssignee } from '../jobs/service.ts';
import { jobs } from '../jobs/tables.ts';
import { assertCurrentShop } from '../shops/service.ts';
import { shops } from '../shops/tables.ts';
import { assertCanManageRole, assertNotOwner, getCurrentMember } from './access.ts';
import { getOwnShopScope } from './invitations.ts';
import { getMember, loadMembers } from './loadMembers.ts';
import type { Member } from './schemas.ts';
import { memberships } from './tables.ts';

function recordMemberActivity(write: Write, type: ActivityType, member: Member): Promise<void> {
  return recordActivity(write, { type, recordId: member.id, label: member.displayName ?? '' });
}

export async function listMembers(context: ShopContext, query: PageQuery): Promise<Page<Member>> {
  const page = await listRecords(context, memberships, query);
  const userIds = page.items.map((membership) => membership.id);
  return { ...page, items: await loadMembers(context, userIds) };
}

export async function changeRole(
  context: ShopContext,
  userId: string,
  role: StaffRole,
): Promise<Member> {
  await writeShop(context, async (write) => {
    const member = await getCurrentMember(write, userId);
    assertNotOwner(member);
    if (member.role === role) return userId;
    await updateRecord(write, memberships, userId, { role });
    await recordMemberActivity(write, 'member.role_changed', member);
    return userId;
  });
  return getMember(context, userId);
}

/** Ends a membership or an invitation, and leaves the member's open jobs unassigned. */
export async function archiveMember(write: Write, member: Member): Promise<void> {
  assertNotOwner(member);
  await updateRecord(write, memberships, member.id, { archivedAt: write.getNow().toISOString() });
  const openJobs = await selectRows(write, jobs, {
    where: and(eq(jobs.assigneeId, member.id), inArray(jobs.status, ['scheduled', 'in_progress'])),
  });
  for (const job of openJobs) await releaseAssignee(write, job);
  if (member.status === 'invited') return;
  const type = write.userId === member.id ? 'member.left' : 'member.removed';
  await recordMemberActivity(write, type, member);
}

export async function removeMember(context: ShopContext, userId: string): Promise<void> {
  await writeShop(context, async (write) => {
    const member = await getCurrentMember(write, userId);
    assertCanManageRole(context.role, member.role);
    await archiveMember(write, member);
    return userId;
  });
}

export async function leaveShop(context: UserContext, shopId: string): Promise<Account> {
  const { userId } = context;
  await writeShop(await getOwnShopScope(context, shopId), async (write) => {
    await archiveMember(write, await getCurrentMember(write, userId));
    return userId;
  });
  return getAccount(context, userId);
}

/** Makes `userId` the owner, and the previous owner a manager. */
export async function handOverShop(
  context: ShopContext,
  shopId: string,
  userId: string,
): Promise<Member> {
  assertCurrentShop(context, shopId);
  await writeShop(context, async (write) => {
    // The role was checked before the shop's lock was held, so another hand-over may have won.
    if (write.shop.ownerId !== context.userId) {
      throw new Problem(403, 'forbidden', `User ${context.userId} no longer owns the shop.`);
    }
    const member = await getCurrentMember(write, userId);
    assertNotOwner(member);
    if (member.status !== 'active') {
      throw new Problem(409, 'member_not_active', `User ${userId} has not joined the shop.`);
    }
    await updateRecord(write, memberships, context.userId, { role: 'manager' });
    await updateRecord(write, memberships, userId, { role: 'owner' });
    await write.db
      .update(shops)
      .set({ ownerId: userId, settingsSeq: write.changeSeq })
      .where(eq(shops.id, shopId));
    await recordMemberActivity(write, 'member.made_owner', member);
    return userId;
  });
  return getMember(context, userId);
}
