import Big from 'big.js';
import type { Decimal } from './decimal.ts';

export const MOVEMENT_REASONS = ['import', 'adjust', 'job', 'restock'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

export interface StockLevel {
  qtyOnHand: string;
  qtyReserved: string;
  needsRecount: boolean;
  lastCountedAt: string | null;
}

export interface StockChange {
  productId: string;
  onHandDelta: Big;
  reservedDelta: Big;
}

export function calculateAvailableQty(stock: Pick<StockLevel, 'qtyOnHand' | 'qtyReserved'>): Big {
  return new Big(stock.qtyOnHand).minus(stock.qtyReserved);
}

export function isLowStock(
  product: Pick<StockLevel, 'qtyOnHand' | 'qtyReserved'> & { reorderLevel: string },
): boolean {
  return calculateAvailableQty(product).lte(product.reorderLevel);
}

function isBeforeLastCount(stock: StockLevel, at: string): boolean {
  return stock.lastCountedAt !== null && at < stock.lastCountedAt;
}

/**
 * Applies a change that happened at the instant `at`. Negative stock needs a recount. So does a
 * movement that predates the last count, because that count may already include it.
 */
export function applyStockChange<Stock extends StockLevel>(
  stock: Stock,
  change: Omit<StockChange, 'productId'>,
  at: string,
): Stock {
  const qtyOnHand = change.onHandDelta.plus(stock.qtyOnHand);
  const isDoubtful = !change.onHandDelta.eq(0) && (qtyOnHand.lt(0) || isBeforeLastCount(stock, at));
  return {
    ...stock,
    qtyOnHand: qtyOnHand.toFixed(),
    qtyReserved: change.reservedDelta.plus(stock.qtyReserved).toFixed(),
    needsRecount: stock.needsRecount || isDoubtful,
  };
}

/**
 * Applies a count taken at `count.at`, keeping the movements since (`deltaSinceCount` is their
 * sum). A count that predates the last one changes nothing.
 */
export function applyStockCount<Stock extends StockLevel>(
  stock: Stock,
  count: { countedQty: Decimal; deltaSinceCount: Decimal; at: string },
): Stock {
  if (isBeforeLastCount(stock, count.at)) return stock;
  const qtyOnHand = new Big(count.countedQty).plus(count.deltaSinceCount);
  return {
    ...stock,
    qtyOnHand: qtyOnHand.toFixed(),
    needsRecount: qtyOnHand.lt(0),
    lastCountedAt: count.at,
  };
}
