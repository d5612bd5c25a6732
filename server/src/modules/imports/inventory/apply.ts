import Big from 'big.js';
import { gt } from 'drizzle-orm';
import type { Write } from '../../../context.ts';
import { selectLatestEdits } from '../../../db/fieldEdits.ts';
import { selectRows } from '../../../db/records.ts';
import { sumDecimals } from '../../../domain/decimal.ts';
import { PRODUCT_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { applyStockCount } from '../../../domain/stock.ts';
import { newProductSchema } from '../../products/schemas.ts';
import { products, type ProductRow } from '../../products/tables.ts';
import { insertMovements, type NewMovement } from '../../stock/ledger.ts';
import { stockMovements, type StockMovementRow } from '../../stock/tables.ts';
import { bulkInsertRecords, bulkUpdateRecords } from '../bulkRecords.ts';
import { mapInBatches } from '../mapInBatches.ts';
import { addToMultimap } from '../multimap.ts';
import type { ProductValues } from './columns.ts';

const INSERTED_FIELDS = [...PRODUCT_IMPORT_FIELDS, 'identityKey'] as const;
const UPDATED_FIELDS = [
  ...INSERTED_FIELDS,
  'fieldEditedAt',
  'needsRecount',
  'lastCountedAt',
] as const;

function createImportMovement(productId: string, delta: Big): NewMovement[] {
  return delta.eq(0) ? [] : [{ productId, delta: delta.toFixed(), reason: 'import' }];
}

export async function insertProducts(
  write: Write,
  rows: { id: string; values: Partial<ProductValues> }[],
): Promise<void> {
  const records = await mapInBatches(rows, ({ id, values }) => {
    const product = newProductSchema.parse(values);
    return { ...product, id, identityKey: getProductIdentityKey(product) };
  });
  await bulkInsertRecords(write, products, INSERTED_FIELDS, records);
  const movements = records.flatMap(({ id, qtyOnHand }) =>
    createImportMovement(id, new Big(qtyOnHand)),
  );
  await insertMovements(write, movements);
}

async function loadMovementsSince(
  write: Write,
  since: string,
): Promise<Map<string, StockMovementRow[]>> {
  const movementsByProductId = new Map<string, StockMovementRow[]>();
  const movements = await selectRows(write, stockMovements, {
    where: gt(stockMovements.at, since),
  });
  for (const movement of movements) {
    addToMultimap(movementsByProductId, movement.productId, movement);
  }
  return movementsByProductId;
}

/** A file's quantity is a count taken at the preview, so movements since then stay in effect. */
function countProduct(
  product: ProductRow,
  count: { countedQty: string; previewedAt: string; movements: StockMovementRow[] },
): ProductRow {
  // A product created after the preview must not have its opening stock added to the count.
  const at = count.previewedAt < product.createdAt ? product.createdAt : count.previewedAt;
  const laterMovements = count.movements.filter((movement) => movement.at > at);
  const deltaSinceCount = sumDecimals(laterMovements.map((movement) => movement.delta));
  return applyStockCount(product, { countedQty: count.countedQty, deltaSinceCount, at });
}

export async function updateProducts(
  write: Write,
  rows: { product: ProductRow; changedValues: Partial<ProductValues> }[],
  previewedAt: string,
): Promise<void> {
  const movementsByProductId = await loadMovementsSince(write, previewedAt);
  const updates = await mapInBatches(rows, ({ product, changedValues }) => {
    const { qtyOnHand: countedQty, ...fields } = changedValues;
    const edits = selectLatestEdits(product.fieldEditedAt, fields, write.getNow().toISOString());
    const movements = movementsByProductId.get(product.id) ?? [];
    const counted = countedQty
      ? countProduct(product, { countedQty, previewedAt, movements })
      : product;
    const edited = { ...counted, ...edits };
    return {
      record: { ...edited, identityKey: getProductIdentityKey(edited) },
      movements: createImportMovement(
        product.id,
        new Big(edited.qtyOnHand).minus(product.qtyOnHand),
      ),
    };
  });
  const records = updates.map((update) => update.record);
  await bulkUpdateRecords(write, products, UPDATED_FIELDS, records);
  const movements = updates.flatMap((update) => update.movements);
  await insertMovements({ ...write, editedAt: previewedAt }, movements);
}
