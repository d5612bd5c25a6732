import { defineUserRoute } from '../../http/route.ts';
import { accountSchema, userPatchSchema } from './schemas.ts';
import { getAccount, renameUser } from './service.ts';

export const accountRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the user, their memberships and their invitations',
    response: accountSchema,
    handler: ({ context }) => getAccount(context, context.userId),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me',
    summary: "Change the user's display name",
    body: userPatchSchema,
    response: accountSchema,
    handler: ({ context, body }) => renameUser(context, body.displayName),
  }),
];
