import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { createFileFormat } from '../../http/responseFormats.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createShopArchive } from './service.ts';

const EXPORTS_PER_SHOP: RateLimit = {
  name: 'exports_per_shop',
  requestCount: 5,
  durationSeconds: 600,
};

export const dataExportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/data-export',
    summary: "Download all of the shop's records and photos as a ZIP archive",
    permission: 'shop:own',
    response: createFileFormat('application/zip'),
    async handler({ context }) {
      await enforceRateLimit(context, EXPORTS_PER_SHOP, context.shop.id);
      return { content: await createShopArchive(context), fileName: 'glossbay-export.zip' };
    },
  }),
];
