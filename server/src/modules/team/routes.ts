import { z } from 'zod';
import { STAFF_ROLES } from '../../domain/team.ts';
import { idInput, idParamsSchema, pageQuerySchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/outputSchemas.ts';
import { noContent } from '../../http/responseFormats.ts';
import { defineRoute, defineUserRoute } from '../../http/route.ts';
import { accountSchema } from '../account/schemas.ts';
import { inviteMember, joinShop } from './invitations.ts';
import { invitationSchema, memberSchema } from './schemas.ts';
import { changeRole, handOverShop, leaveShop, listMembers, removeMember } from './service.ts';

export const teamRoutes = [
  defineRoute({
    method: 'post',
    path: '/invitations',
    summary: 'Invite an address to the shop, or resend its invitation',
    permission: 'team:manage',
    status: 201,
    body: invitationSchema,
    response: memberSchema,
    handler: ({ context, body }) => inviteMember(context, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/shops/:id/join',
    summary: 'Accept an invitation',
    params: idParamsSchema,
    response: accountSchema,
    handler: ({ context, params }) => joinShop(context, params.id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/shops/:id/leave',
    summary: 'Decline an invitation, or leave a shop',
    params: idParamsSchema,
    response: accountSchema,
    handler: ({ context, params }) => leaveShop(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/shops/:id/hand-over',
    summary: 'Make a member the owner, and the owner a manager',
    permission: 'shop:own',
    params: idParamsSchema,
    body: z.object({ userId: idInput }),
    response: memberSchema,
    handler: ({ context, params, body }) => handOverShop(context, params.id, body.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/members',
    summary: 'List the members and open invitations, oldest first',
    permission: 'shop:read',
    query: pageQuerySchema,
    response: createPageSchema(memberSchema),
    handler: ({ context, query }) => listMembers(context, query),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    summary: "Change a member's role",
    permission: 'shop:own',
    params: idParamsSchema,
    body: z.object({ role: z.enum(STAFF_ROLES) }),
    response: memberSchema,
    handler: ({ context, params, body }) => changeRole(context, params.id, body.role),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member, or revoke their invitation',
    permission: 'team:manage',
    params: idParamsSchema,
    response: noContent,
    handler: ({ context, params }) => removeMember(context, params.id),
  }),
];
