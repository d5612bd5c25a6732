import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import { formatContent, patchRecord, type Edit } from './recordEdits';

export const accountMutations = {
  updateShop: defineMutation<Edit<Schemas['ShopPatch']>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/shops/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica }) => ({
      shops: patchRecord(replica.shops, id, (shop) => ({
        ...changes,
        needsNameReview: shop.needsNameReview && changes.name === undefined,
      })),
    }),
    describe: ({ changes }) => ({
      title: i18n.t('sync:mutations.updateShop'),
      content: formatContent(changes),
    }),
  }),
};
