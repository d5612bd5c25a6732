import { idParamsSchema } from '../../http/inputSchemas.ts';
import { noContent } from '../../http/responseFormats.ts';
import { defineRoute, defineUserRoute } from '../../http/route.ts';
import { accountSchema } from '../account/schemas.ts';
import { shopSchema } from '../shops/schemas.ts';
import { deleteAccount } from './accountDeletion.ts';
import { eraseClient } from './clientErasure.ts';
import { cancelShopDeletion, requestShopDeletion } from './shopDeletion.ts';

export const deletionRoutes = [
  defineRoute({
    method: 'post',
    path: '/shops/:id/deletion',
    summary: "Close the shop, schedule its purge, email its owner and end the caller's session",
    permission: 'shop:manage',
    params: idParamsSchema,
    response: shopSchema,
    handler: ({ context, params }) => requestShopDeletion(context, params.id),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/shops/:id/deletion',
    summary: 'Cancel the deletion of a shop that the user owns',
    params: idParamsSchema,
    response: accountSchema,
    handler: ({ context, params }) => cancelShopDeletion(context, params.id),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, and purge the closed shops that it owns',
    response: noContent,
    handler: ({ context }) => deleteAccount(context),
  }),
  defineRoute({
    method: 'post',
    path: '/clients/:id/erase',
    summary: "Erase a client's personal data from every record",
    permission: 'shop:own',
    params: idParamsSchema,
    response: noContent,
    handler: ({ context, params }) => eraseClient(context, params.id),
  }),
];
