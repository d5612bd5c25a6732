import Big from 'big.js';
import { and, eq } from 'drizzle-orm';
import type { ShopScope } from '../../../context.ts';
import { isAnyOf } from '../../../db/records.ts';
import { sumDecimals } from '../../../domain/decimal.ts';
import { applyStockCount } from '../../../domain/stock.ts';
import { products, type ProductRow } from '../../products/tables.ts';
import type { NewMovement } from '../../stock/ledger.ts';
import type { StockMovementRow } from '../../stock/tables.ts';

const stockColumns = {
  id: products.id,
  unit: products.unit,
  qtyOnHand: products.qtyOnHand,
  qtyReserved: products.qtyReserved,
  needsRecount: products.needsRecount,
  lastCountedAt: products.lastCountedAt,
  createdAt: products.createdAt,
};

export type ProductStock = Pick<ProductRow, keyof typeof stockColumns>;

export interface StockUpdate {
  stock: ProductStock;
  movements: NewMovement[];
}

export async function selectStocks(
  { db, shop }: ShopScope,
  ids: string[],
): Promise<ProductStock[]> {
  return db
    .select(stockColumns)
    .from(products)
    .where(and(eq(products.shopId, shop.id), isAnyOf(products.id, ids)));
}

export function createImportMovement(
  { id: productId, unit }: Pick<ProductRow, 'id' | 'unit'>,
  delta: Big,
): NewMovement[] {
  return delta.eq(0) ? [] : [{ productId, unit, delta: delta.toFixed(), reason: 'import' }];
}

/** A file's quantity is a count taken at the preview, so movements since then stay in effect. */
export function planCount(
  stock: ProductStock,
  count: { countedQty: string; previewedAt: string; movements: StockMovementRow[] },
): StockUpdate {
  // A product created after the preview must not have its opening stock added to the count.
  const at = count.previewedAt < stock.createdAt ? stock.createdAt : count.previewedAt;
  const laterMovements = count.movements.filter((movement) => movement.at > at);
  const deltaSinceCount = sumDecimals(laterMovements.map((movement) => movement.delta));
  const counted = applyStockCount(stock, { countedQty: count.countedQty, deltaSinceCount, at });
  const delta = new Big(counted.qtyOnHand).minus(stock.qtyOnHand);
  return { stock: counted, movements: createImportMovement(stock, delta) };
}

/** Writes off the stock in the old unit and opens it in the new one: the two cannot be netted. */
export function planRestatement(
  stock: ProductStock,
  values: Pick<ProductRow, 'unit' | 'qtyOnHand' | 'lastCountedAt'>,
): StockUpdate {
  const restated = { ...stock, ...values, needsRecount: false };
  const movements = [
    ...createImportMovement(stock, new Big(stock.qtyOnHand).neg()),
    ...createImportMovement(restated, new Big(values.qtyOnHand)),
  ];
  return { stock: restated, movements };
}
