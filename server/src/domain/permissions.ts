export const ROLES = ['owner', 'manager', 'detailer'] as const;
export type Role = (typeof ROLES)[number];

const OWNER: readonly Role[] = ['owner'];
const MANAGEMENT: readonly Role[] = ['owner', 'manager'];

const ROLES_BY_PERMISSION = {
  'shop:read': ROLES,
  'shop:manage': MANAGEMENT,
  /** Set roles, hand over the shop, erase a client and export all data. */
  'shop:own': OWNER,
  'team:manage': MANAGEMENT,
  /** See costs, prices and margins. */
  'money:read': MANAGEMENT,
  'product:read': ROLES,
  'product:manage': MANAGEMENT,
  'sop:read': ROLES,
  'sop:manage': MANAGEMENT,
  'service:manage': MANAGEMENT,
  'client:manage': MANAGEMENT,
  'estimate:manage': MANAGEMENT,
  /** Read and work on a job. Without `job:manage`, only on jobs assigned to the user. */
  'job:work': ROLES,
  'job:manage': MANAGEMENT,
  'billing:manage': MANAGEMENT,
} as const;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}
