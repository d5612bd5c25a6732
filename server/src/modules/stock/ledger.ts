import Big from 'big.js';
import { and, eq, gt, max, sql, sum, type SQL } from 'drizzle-orm';
import type { Write } from '../../context.ts';
import { selectRowsById } from '../../db/records.ts';
import { sendStatement } from '../../db/transaction.ts';
import {
  applyStockChange,
  applyStockCount,
  type MovementReason,
  type StockChange,
  type StockLevel,
} from '../../domain/stock.ts';
import type { ProductUnit } from '../../domain/units.ts';
import { products, type ProductRow } from '../products/tables.ts';
import { stockMovements } from './tables.ts';

export interface NewMovement {
  id?: string;
  productId: string;
  delta: string;
  reason: MovementReason;
  /** Defaults to the product's stored unit. */
  unit?: ProductUnit;
  countedQty?: string;
  jobId?: string;
}

/** Appends to the ledger in one statement. The caller changes `qtyOnHand` by the same deltas. */
export async function insertMovements(write: Write, movements: NewMovement[]): Promise<void> {
  if (movements.length === 0) return;
  const rows = movements.map(({ id = write.createId(), ...movement }) => ({ id, ...movement }));
  const statement = sql`
    insert into ${stockMovements}
      (shop_id, user_id, at, id, product_id, delta, reason, counted_qty, job_id, unit)
    select ${write.shop.id}, ${write.userId}, ${write.editedAt}, id, "productId", delta, reason,
      "countedQty", "jobId", coalesce(unit, (
        select product.unit from ${products} as product
        where product.shop_id = ${write.shop.id} and product.id = movement."productId"))
    from json_to_recordset(${JSON.stringify(rows)}) as movement (id uuid, "productId" uuid,
      delta numeric, reason text, "countedQty" numeric, "jobId" uuid, unit text)`;
  await sendStatement(write.db, () => write.db.execute(statement).execute());
}

async function saveStockLevels(
  write: Write,
  levels: (StockLevel & { id: string })[],
): Promise<void> {
  const statement = sql`
    update ${products} set
      qty_on_hand = level."qtyOnHand", qty_reserved = level."qtyReserved",
      needs_recount = level."needsRecount", last_counted_at = level."lastCountedAt",
      change_seq = ${write.changeSeq}, updated_at = ${write.getNow().toISOString()}
    from json_to_recordset(${JSON.stringify(levels)}) as level
      (id uuid, "qtyOnHand" numeric, "qtyReserved" numeric, "needsRecount" boolean,
       "lastCountedAt" timestamptz)
    where ${products.shopId} = ${write.shop.id} and ${products.id} = level.id`;
  await sendStatement(write.db, () => write.db.execute(statement).execute());
}

/** Applies at most one change per product, and writes a movement for each change of `qtyOnHand`. */
export async function changeStock(
  write: Write,
  changes: StockChange[],
  origin: Pick<NewMovement, 'id' | 'reason' | 'jobId'>,
): Promise<void> {
  if (changes.length === 0) return;
  const changesByProductId = new Map(changes.map((change) => [change.productId, change]));
  const rows = await selectRowsById(write, products, [...changesByProductId.keys()]);
  const levels = rows.flatMap((product) => {
    const change = changesByProductId.get(product.id);
    return change ? applyStockChange(product, change, write.editedAt) : [];
  });
  await saveStockLevels(write, levels);
  await insertMovements(
    write,
    changes
      .filter((change) => !change.onHandDelta.eq(0))
      .map(({ productId, onHandDelta }) => ({
        ...origin,
        productId,
        delta: onHandDelta.toFixed(),
      })),
  );
}

function isMovementOf(product: ProductRow): SQL | undefined {
  return and(eq(stockMovements.shopId, product.shopId), eq(stockMovements.productId, product.id));
}

/** Records a count, measured against the stock at the time when the user took it. */
export async function countStock(
  write: Write,
  product: ProductRow,
  { id, countedQty }: { id?: string; countedQty: string },
): Promise<void> {
  // A clock that runs behind must not date a count before the product's opening stock.
  const at = write.editedAt < product.createdAt ? product.createdAt : write.editedAt;
  const [laterMovements] = await write.db
    .select({ delta: sum(stockMovements.delta) })
    .from(stockMovements)
    .where(and(isMovementOf(product), gt(stockMovements.at, at)));
  const deltaSinceCount = laterMovements?.delta ?? '0';
  const counted = applyStockCount(product, { countedQty, deltaSinceCount, at });
  const delta = new Big(counted.qtyOnHand).minus(product.qtyOnHand).toFixed();
  await saveStockLevels(write, [counted]);
  await insertMovements({ ...write, editedAt: at }, [
    { id, productId: product.id, delta, reason: 'adjust', countedQty },
  ]);
}

/**
 * Replaces the stock of `product`, the row before its unit changed, with `countedQty` in the new
 * unit. Movements dated after the change are in the old unit, so they are dropped for a recount.
 */
export async function restateStock(
  write: Write,
  product: ProductRow,
  countedQty: string,
): Promise<void> {
  const productId = product.id;
  const [lastMovement] = await write.db
    .select({ at: max(stockMovements.at) })
    .from(stockMovements)
    .where(isMovementOf(product));
  const at =
    lastMovement?.at && lastMovement.at > write.editedAt ? lastMovement.at : write.editedAt;
  const needsRecount = at !== write.editedAt;
  await saveStockLevels(write, [
    { ...product, qtyOnHand: countedQty, needsRecount, lastCountedAt: at },
  ]);
  const oldDelta = new Big(0).minus(product.qtyOnHand).toFixed();
  const movements: NewMovement[] = [{ productId, delta: countedQty, reason: 'adjust', countedQty }];
  if (oldDelta !== '0')
    movements.push({ productId, delta: oldDelta, reason: 'adjust', unit: product.unit });
  await insertMovements({ ...write, editedAt: at }, movements);
}
