import { and, eq, isNull } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { products, type ProductRow } from '../../products/tables.ts';

// All of a shop's products are in memory during an import, so it selects no other columns.
const columns = {
  id: products.id,
  identityKey: products.identityKey,
  sku: products.sku,
  name: products.name,
  category: products.category,
  brand: products.brand,
  containerSize: products.containerSize,
  unit: products.unit,
  costPerContainer: products.costPerContainer,
  qtyOnHand: products.qtyOnHand,
  reorderLevel: products.reorderLevel,
  defaultDilutionN: products.defaultDilutionN,
  isUnitLocked: products.isUnitLocked,
};

export type StoredProduct = Pick<ProductRow, keyof typeof columns>;

export async function selectActiveProducts({ db, shop }: ShopScope): Promise<StoredProduct[]> {
  return db
    .select(columns)
    .from(products)
    .where(and(eq(products.shopId, shop.id), isNull(products.archivedAt)));
}
