import type { ShopScope } from '../../context.ts';
import { createNotFoundProblem } from '../../db/records.ts';
import type { Role } from '../../domain/permissions.ts';
import { canManageRole } from '../../domain/team.ts';
import { Problem } from '../../http/problem.ts';
import { getMember } from './loadMembers.ts';
import type { Member } from './schemas.ts';
import { memberships } from './tables.ts';

export function assertCanManageRole(actorRole: Role, memberRole: Role): void {
  if (canManageRole(actorRole, memberRole)) return;
  throw new Problem(403, 'forbidden', `Role ${actorRole} cannot manage role ${memberRole}.`);
}

/** Returns the invited or active member. Throws a 404 problem for a removed one. */
export async function getCurrentMember(scope: ShopScope, userId: string): Promise<Member> {
  const member = await getMember(scope, userId);
  if (member.archivedAt) throw createNotFoundProblem(memberships, userId);
  return member;
}

export function assertNotOwner(member: Member): void {
  if (member.role !== 'owner') return;
  throw new Problem(409, 'user_owns_shop', `User ${member.id} owns shop ${member.shopId}.`);
}
