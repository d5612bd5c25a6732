import { gt } from 'drizzle-orm';
import { drainBatches } from '../../../batches.ts';
import type { Write } from '../../../context.ts';
import { selectRows } from '../../../db/records.ts';
import { PRODUCT_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { products } from '../../products/tables.ts';
import { insertMovements } from '../../stock/ledger.ts';
import { stockMovements, type StockMovementRow } from '../../stock/tables.ts';
import { bulkUpdateRecords, createEditTimes } from '../bulkRecords.ts';
import { groupItems } from '../multimap.ts';
import type { ProductValues } from './columns.ts';
import {
  planCount,
  planRestatement,
  selectStocks,
  type ProductStock,
  type StockUpdate,
} from './stockUpdates.ts';
import type { StoredProduct } from './storedProducts.ts';

export interface ProductUpdate {
  product: StoredProduct;
  changedValues: Partial<ProductValues>;
}

interface UpdateContext {
  previewedAt: string;
  editedAt: string;
  stocksById: Map<string, ProductStock>;
  /** The movements since `previewedAt`. */
  movementsByProductId: Map<string, StockMovementRow[]>;
}

const DERIVED_FIELDS = ['identityKey', 'needsRecount', 'lastCountedAt'] as const;

function planStock({ product, changedValues }: ProductUpdate, context: UpdateContext): StockUpdate {
  const { unit, qtyOnHand: countedQty } = changedValues;
  const stock = context.stocksById.get(product.id);
  if (!stock) throw new Error(`stocksById has no product ${product.id}.`);
  if (unit) {
    const qtyOnHand = countedQty ?? stock.qtyOnHand;
    return planRestatement(stock, { unit, qtyOnHand, lastCountedAt: context.editedAt });
  }
  if (!countedQty) return { stock, movements: [] };
  const movements = context.movementsByProductId.get(product.id) ?? [];
  return planCount(stock, { countedQty, previewedAt: context.previewedAt, movements });
}

async function updateBatch(
  write: Write,
  updates: ProductUpdate[],
  context: UpdateContext,
): Promise<void> {
  const { previewedAt, editedAt } = context;
  const plans = updates.map((update) => ({ stockUpdate: planStock(update, context), ...update }));
  const records = plans.map(({ product, changedValues, stockUpdate }) => {
    const edited = { ...product, ...changedValues };
    const { qtyOnHand, needsRecount, lastCountedAt } = stockUpdate.stock;
    const fieldEditedAt = createEditTimes(changedValues, editedAt);
    // Stock changes by movements, and is never a field edit.
    delete fieldEditedAt.qtyOnHand;
    const identityKey = getProductIdentityKey(edited);
    return { fieldEditedAt, needsRecount, lastCountedAt, ...edited, identityKey, qtyOnHand };
  });
  const changedFields = PRODUCT_IMPORT_FIELDS.filter((field) =>
    updates.some(({ changedValues }) => field in changedValues),
  );
  await bulkUpdateRecords(write, products, [...changedFields, ...DERIVED_FIELDS], records);

  const counts = plans.flatMap((plan) =>
    plan.changedValues.unit ? [] : plan.stockUpdate.movements,
  );
  const restatements = plans.flatMap((plan) =>
    plan.changedValues.unit ? plan.stockUpdate.movements : [],
  );
  await insertMovements({ ...write, editedAt: previewedAt }, counts);
  await insertMovements({ ...write, editedAt }, restatements);
}

/** Reads first, so that PostgreSQL writes one batch while the next is planned. Empties `updates`. */
export async function updateProducts(
  write: Write,
  updates: ProductUpdate[],
  previewedAt: string,
): Promise<void> {
  if (updates.length === 0) return;
  const stocks = await selectStocks(
    write,
    updates.map(({ product }) => product.id),
  );
  const movements = await selectRows(write, stockMovements, {
    where: gt(stockMovements.at, previewedAt),
  });
  const context = {
    previewedAt,
    editedAt: write.getNow().toISOString(),
    stocksById: new Map(stocks.map((stock) => [stock.id, stock])),
    movementsByProductId: groupItems(movements, (movement) => movement.productId),
  };
  for await (const batch of drainBatches(updates)) await updateBatch(write, batch, context);
}
