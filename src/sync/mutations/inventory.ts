import Big from 'big.js';
import { applyStockChange, applyStockCount } from '@domain/stock';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation, type MutationContext } from '../mutation';
import {
  captureUnit,
  createRecordFields,
  formatContent,
  patchRecord,
  type Edit,
  type New,
  type ProductAmount,
} from './recordEdits';

export type ProductFields = Required<Schemas['ProductPatch']>;

function getProductName(productId: string, { replica }: MutationContext): { name: string } {
  return { name: replica.products.get(productId)?.name ?? '' };
}

export const inventoryMutations = {
  createProduct: defineMutation<New<ProductFields>>({
    createRequest: (body) => createRequest('post', '/products', { body }),
    apply: (product, context) => ({
      products: [
        {
          ...createRecordFields(context),
          ...product,
          qtyReserved: '0',
          needsRecount: false,
          lastCountedAt: null,
          isUnitLocked: false,
        },
      ],
    }),
    describe: (product) => ({
      title: i18n.t('sync:mutations.createProduct', { name: product.name }),
      content: formatContent(product),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  /** `qtyOnHand` in `changes` is a stock count. */
  updateProduct: defineMutation<Edit<ProductFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/products/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica, editedAt: at }) => ({
      products: patchRecord(replica.products, id, (product) => {
        const { qtyOnHand: countedQty, ...fields } = changes;
        if (countedQty === undefined) return fields;
        return { ...applyStockCount(product, { countedQty, deltaSinceCount: '0', at }), ...fields };
      }),
    }),
    describe: ({ id, changes }, context) => ({
      title: i18n.t('sync:mutations.updateProduct', getProductName(id, context)),
      content: formatContent(changes),
    }),
  }),

  deleteProduct: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/products/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      products: patchRecord(replica.products, id, { archivedAt: editedAt }),
    }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.deleteProduct', getProductName(id, context)),
    }),
  }),

  receiveStock: defineMutation<New<ProductAmount & { delta: string; costPerContainer?: string }>>({
    capture: captureUnit,
    createRequest: (movement) =>
      createRequest('post', '/stock-movements', { body: { ...movement, reason: 'restock' } }),
    apply: ({ productId, delta, costPerContainer }, { replica, editedAt }) => ({
      products: patchRecord(replica.products, productId, (product) => {
        const change = { onHandDelta: new Big(delta), reservedDelta: new Big(0) };
        return {
          ...applyStockChange(product, change, editedAt),
          costPerContainer: costPerContainer ?? product.costPerContainer,
        };
      }),
    }),
    describe: ({ productId, delta, unit }, context) => ({
      title: i18n.t('sync:mutations.receiveStock', getProductName(productId, context)),
      content: `${delta} ${unit}`,
    }),
  }),

  countStock: defineMutation<New<ProductAmount & { countedQty: string }>>({
    capture: captureUnit,
    createRequest: (movement) =>
      createRequest('post', '/stock-movements', { body: { ...movement, reason: 'adjust' } }),
    apply: ({ productId, countedQty }, { replica, editedAt: at }) => ({
      products: patchRecord(replica.products, productId, (product) =>
        applyStockCount(product, { countedQty, deltaSinceCount: '0', at }),
      ),
    }),
    describe: ({ productId, countedQty, unit }, context) => ({
      title: i18n.t('sync:mutations.countStock', getProductName(productId, context)),
      content: `${countedQty} ${unit}`,
    }),
  }),
};
