import { createContext, useContext } from 'react';
import { hasPermission, type Permission, type Role } from '@domain/permissions';
import type { Shop } from '@/backend/types';

export interface OpenMembership {
  shop: Shop;
  role: Role;
  userId: string;
}

/** Null until the user is signed in and the shop's record is on the phone. */
export const MembershipContext = createContext<OpenMembership | null>(null);

export function useMembership(): OpenMembership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useMembership was called with no open shop.');
  return membership;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMembership().role, permission);
}
