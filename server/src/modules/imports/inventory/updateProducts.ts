import { gt } from 'drizzle-orm';
import { splitIntoBatches } from '../../../batches.ts';
import type { Write } from '../../../context.ts';
import { selectRows } from '../../../db/records.ts';
import { PRODUCT_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { products } from '../../products/tables.ts';
import { insertMovements, type NewMovement } from '../../stock/ledger.ts';
import { stockMovements, type StockMovementRow } from '../../stock/tables.ts';
import { bulkUpdateRecords, createEditTimes } from '../bulkRecords.ts';
import { groupItems } from '../multimap.ts';
import type { ProductValues } from './columns.ts';
import { planCount, planRestatement, selectStocks, type StockUpdate } from './stockUpdates.ts';
import type { StoredProduct } from './storedProducts.ts';

export interface ProductUpdate {
  product: StoredProduct;
  changedValues: Partial<ProductValues>;
}

const DERIVED_FIELDS = ['identityKey', 'needsRecount', 'lastCountedAt'] as const;

async function updateBatch(
  write: Write,
  updates: ProductUpdate[],
  previewedAt: string,
  laterMovementsByProductId: Map<string, StockMovementRow[]>,
): Promise<void> {
  const editedAt = write.getNow().toISOString();
  const updatesById = new Map(updates.map((update) => [update.product.id, update]));
  const counts: NewMovement[] = [];
  const restatements: NewMovement[] = [];
  const records = (await selectStocks(write, [...updatesById.keys()])).flatMap((stock) => {
    const update = updatesById.get(stock.id);
    if (!update) return [];
    const { qtyOnHand: countedQty, ...fields } = update.changedValues;
    let stockUpdate: StockUpdate = { stock, movements: [] };
    if (fields.unit) {
      const qtyOnHand = countedQty ?? stock.qtyOnHand;
      stockUpdate = planRestatement(stock, {
        unit: fields.unit,
        qtyOnHand,
        lastCountedAt: editedAt,
      });
      restatements.push(...stockUpdate.movements);
    } else if (countedQty) {
      const movements = laterMovementsByProductId.get(stock.id) ?? [];
      stockUpdate = planCount(stock, { countedQty, previewedAt, movements });
      counts.push(...stockUpdate.movements);
    }
    const edited = { ...update.product, ...fields };
    const { qtyOnHand, needsRecount, lastCountedAt } = stockUpdate.stock;
    const fieldEditedAt = createEditTimes(fields, editedAt);
    const identityKey = getProductIdentityKey(edited);
    return { fieldEditedAt, needsRecount, lastCountedAt, ...edited, identityKey, qtyOnHand };
  });

  const changedFields = PRODUCT_IMPORT_FIELDS.filter((field) =>
    updates.some(({ changedValues }) => field in changedValues),
  );
  await bulkUpdateRecords(write, products, [...changedFields, ...DERIVED_FIELDS], records);
  await insertMovements({ ...write, editedAt: previewedAt }, counts);
  await insertMovements({ ...write, editedAt }, restatements);
}

export async function updateProducts(
  write: Write,
  updates: ProductUpdate[],
  previewedAt: string,
): Promise<void> {
  const laterMovementsByProductId = groupItems(
    await selectRows(write, stockMovements, { where: gt(stockMovements.at, previewedAt) }),
    (movement) => movement.productId,
  );
  for (const batch of splitIntoBatches(updates)) {
    await updateBatch(write, batch, previewedAt, laterMovementsByProductId);
  }
}
