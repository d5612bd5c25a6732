import Big from 'big.js';
import { gt } from 'drizzle-orm';
import { splitIntoBatches } from '../../../batches.ts';
import type { Write } from '../../../context.ts';
import { selectLatestEdits } from '../../../db/fieldEdits.ts';
import { selectRows, selectRowsById } from '../../../db/records.ts';
import { sumDecimals } from '../../../domain/decimal.ts';
import { PRODUCT_IMPORT_FIELDS } from '../../../domain/imports.ts';
import { getProductIdentityKey } from '../../../domain/products.ts';
import { applyStockCount } from '../../../domain/stock.ts';
import { newProductSchema } from '../../products/schemas.ts';
import { products, type ProductRow } from '../../products/tables.ts';
import { insertMovements, type NewMovement } from '../../stock/ledger.ts';
import { stockMovements, type StockMovementRow } from '../../stock/tables.ts';
import { bulkInsertRecords, bulkUpdateRecords } from '../bulkRecords.ts';
import { groupItems } from '../multimap.ts';
import type { ProductValues } from './columns.ts';

export interface ProductWrite {
  id: string;
  changedValues: Partial<ProductValues>;
}

const INSERTED_FIELDS = [...PRODUCT_IMPORT_FIELDS, 'identityKey'] as const;
const UPDATED_FIELDS = [
  ...INSERTED_FIELDS,
  'fieldEditedAt',
  'needsRecount',
  'lastCountedAt',
] as const;

interface StockUpdate {
  product: ProductRow;
  movements: NewMovement[];
}

function createImportMovement(
  { id: productId, unit }: Pick<ProductRow, 'id' | 'unit'>,
  delta: Big,
): NewMovement[] {
  return delta.eq(0) ? [] : [{ productId, unit, delta: delta.toFixed(), reason: 'import' }];
}

export async function insertProducts(write: Write, rows: ProductWrite[]): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const records = batch.map(({ id, changedValues }) => {
      const product = newProductSchema.parse(changedValues);
      return Object.assign(product, { id, identityKey: getProductIdentityKey(product) });
    });
    await bulkInsertRecords(write, products, INSERTED_FIELDS, records);
    const movements = records.flatMap((record) =>
      createImportMovement(record, new Big(record.qtyOnHand)),
    );
    await insertMovements(write, movements);
  }
}

/** A file's quantity is a count taken at the preview, so movements since then stay in effect. */
function countProduct(
  product: ProductRow,
  count: { countedQty: string; previewedAt: string; movements: StockMovementRow[] },
): StockUpdate {
  // A product created after the preview must not have its opening stock added to the count.
  const at = count.previewedAt < product.createdAt ? product.createdAt : count.previewedAt;
  const laterMovements = count.movements.filter((movement) => movement.at > at);
  const deltaSinceCount = sumDecimals(laterMovements.map((movement) => movement.delta));
  const counted = applyStockCount(product, { countedQty: count.countedQty, deltaSinceCount, at });
  const delta = new Big(counted.qtyOnHand).minus(product.qtyOnHand);
  return { product: counted, movements: createImportMovement(product, delta) };
}

/** Writes off the stock in the old unit and opens it in the new one: the two cannot be netted. */
function restateProduct(
  product: ProductRow,
  stock: Pick<ProductRow, 'unit' | 'qtyOnHand' | 'lastCountedAt'>,
): StockUpdate {
  const restated = { ...product, ...stock, needsRecount: false };
  const movements = [
    ...createImportMovement(product, new Big(product.qtyOnHand).neg()),
    ...createImportMovement(restated, new Big(stock.qtyOnHand)),
  ];
  return { product: restated, movements };
}

export async function updateProducts(
  write: Write,
  rows: ProductWrite[],
  previewedAt: string,
): Promise<void> {
  const editedAt = write.getNow().toISOString();
  const movementsByProductId = groupItems(
    await selectRows(write, stockMovements, { where: gt(stockMovements.at, previewedAt) }),
    (movement) => movement.productId,
  );
  for (const batch of splitIntoBatches(rows)) {
    const changesById = new Map(batch.map((row) => [row.id, row.changedValues]));
    const records: ProductRow[] = [];
    const counts: NewMovement[] = [];
    const restatements: NewMovement[] = [];
    for (const stored of await selectRowsById(write, products, [...changesById.keys()])) {
      const { qtyOnHand: countedQty, ...fields } = changesById.get(stored.id) ?? {};
      let update: StockUpdate = { product: stored, movements: [] };
      if (fields.unit) {
        const qtyOnHand = countedQty ?? stored.qtyOnHand;
        update = restateProduct(stored, { unit: fields.unit, qtyOnHand, lastCountedAt: editedAt });
        restatements.push(...update.movements);
      } else if (countedQty) {
        const movements = movementsByProductId.get(stored.id) ?? [];
        update = countProduct(stored, { countedQty, previewedAt, movements });
        counts.push(...update.movements);
      }
      const edited = {
        ...update.product,
        ...selectLatestEdits(stored.fieldEditedAt, fields, editedAt),
      };
      records.push({ ...edited, identityKey: getProductIdentityKey(edited) });
    }
    await bulkUpdateRecords(write, products, UPDATED_FIELDS, records);
    await insertMovements({ ...write, editedAt: previewedAt }, counts);
    await insertMovements({ ...write, editedAt }, restatements);
  }
}
