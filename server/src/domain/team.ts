import type { Role } from './permissions.ts';

/** A shop has one owner, who changes only by a hand-over. */
export const STAFF_ROLES = ['manager', 'detailer'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

const MANAGED_ROLES: Record<Role, readonly StaffRole[]> = {
  owner: STAFF_ROLES,
  manager: ['detailer'],
  detailer: [],
};

/** Returns whether `actorRole` may invite and remove members who have `memberRole`. */
export function canManageRole(actorRole: Role, memberRole: Role): boolean {
  return MANAGED_ROLES[actorRole].some((role) => role === memberRole);
}
