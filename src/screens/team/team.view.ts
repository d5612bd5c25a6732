import { hasPermission, ROLES, type Role } from '@domain/permissions';
import { canManageRole } from '@domain/team';
import { createRequest, type ApiRequest } from '@/backend/request';
import type { Member } from '@/backend/types';

export type MemberAction =
  'resend' | 'revoke' | 'makeManager' | 'makeDetailer' | 'handOver' | 'remove';

const MEMBER_GROUPS = [...ROLES, 'invited'] as const;

interface MemberGroup {
  key: (typeof MEMBER_GROUPS)[number];
  members: Member[];
}

/** Groups by role, the owner first and invitees last, each by name. Omits empty groups. */
export function groupMembers(members: readonly Member[]): MemberGroup[] {
  const sortedMembers = [...members].sort((a, b) =>
    (a.displayName ?? '').localeCompare(b.displayName ?? ''),
  );
  return MEMBER_GROUPS.map((key) => ({
    key,
    members: sortedMembers.filter(
      ({ status, role }) => key === (status === 'invited' ? status : role),
    ),
  })).filter((group) => group.members.length > 0);
}

export function getMemberActions(actorRole: Role, member: Member): MemberAction[] {
  if (!canManageRole(actorRole, member.role)) return [];
  if (member.status === 'invited') return ['resend', 'revoke'];
  if (!hasPermission(actorRole, 'shop:own')) return ['remove'];
  return [member.role === 'manager' ? 'makeDetailer' : 'makeManager', 'handOver', 'remove'];
}

export function createMemberRequest(action: MemberAction, member: Member): ApiRequest {
  const params = { id: member.id };
  switch (action) {
    case 'resend': {
      const role = member.role === 'manager' ? 'manager' : 'detailer';
      return createRequest('post', '/invitations', { body: { email: member.email ?? '', role } });
    }
    case 'makeManager':
      return createRequest('patch', '/members/{id}', { params, body: { role: 'manager' } });
    case 'makeDetailer':
      return createRequest('patch', '/members/{id}', { params, body: { role: 'detailer' } });
    case 'handOver':
      return createRequest('post', '/shops/{id}/hand-over', {
        params: { id: member.shopId },
        body: { userId: member.id },
      });
    case 'revoke':
    case 'remove':
      return createRequest('delete', '/members/{id}', { params });
  }
}
