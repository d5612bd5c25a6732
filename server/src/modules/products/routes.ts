import { listRecords } from '../../db/pages.ts';
import { getRow } from '../../db/records.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { newProductSchema, productPatchSchema, productSchema } from './schemas.ts';
import { archiveProduct, createProduct, updateProduct } from './service.ts';
import { products } from './tables.ts';

export const productRoutes = defineRecordRoutes({
  path: '/products',
  noun: 'a product',
  readPermission: 'product:read',
  writePermission: 'product:manage',
  schema: productSchema,
  newSchema: newProductSchema,
  patchSchema: productPatchSchema,
  list: (context, query) => listRecords(context, products, query),
  get: (context, id) => getRow(context, products, id),
  create: createProduct,
  update: updateProduct,
  archive: archiveProduct,
});
