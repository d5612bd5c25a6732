import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute, defineUserRoute } from '../../http/route.ts';
import { accountSchema } from '../account/schemas.ts';
import { inviteMember, joinShop } from './invitations.ts';
import { invitationSchema, memberSchema } from './schemas.ts';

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
];
