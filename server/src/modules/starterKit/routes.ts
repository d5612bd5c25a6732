import { noContent } from '../../http/responseFormats.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { addStarterKit } from './service.ts';

export const starterKitRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/starter-kit',
    summary: 'Add the generic products, SOPs and services that the shop lacks',
    permission: 'shop:manage',
    response: noContent,
    handler: ({ context }) => addStarterKit(context),
  }),
];
