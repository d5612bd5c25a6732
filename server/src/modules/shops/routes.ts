import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute, defineUserRoute } from '../../http/route.ts';
import { newShopSchema, shopPatchSchema, shopSchema } from './schemas.ts';
import { createShop, updateShop } from './service.ts';

export const shopRoutes = [
  defineUserRoute({
    method: 'post',
    path: '/shops',
    summary: 'Create a shop with the user as its owner',
    status: 201,
    body: newShopSchema,
    response: shopSchema,
    handler: ({ context, body }) => createShop(context, context.userId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/shops/:id',
    summary: "Change the shop's settings",
    permission: 'shop:manage',
    params: idParamsSchema,
    body: shopPatchSchema,
    response: shopSchema,
    handler: ({ context, params, body }) => updateShop(context, params.id, body),
  }),
];
