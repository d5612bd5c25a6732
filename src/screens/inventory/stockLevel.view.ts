import type { Product } from '@/backend/types';

/** Positions on a level bar, each from 0 to 1. */
export interface StockLevelLayout {
  availableEnd: number;
  onHandEnd: number;
  reorderMark: number | null;
  containerMarks: number[];
}

const MAX_MARKED_CONTAINER_COUNT = 8;

/** The bar spans whole containers, and at least twice the reorder level. Floats suffice to draw it. */
export function getStockLevelLayout(product: Product): StockLevelLayout {
  const containerSize = Number(product.containerSize);
  const reorderLevel = Number(product.reorderLevel);
  const onHand = Math.max(Number(product.qtyOnHand), 0);
  const available = Math.max(onHand - Number(product.qtyReserved), 0);
  const containerCount = Math.ceil(Math.max(onHand, 2 * reorderLevel) / containerSize) || 1;
  const capacity = containerCount * containerSize;
  const markCount = containerCount <= MAX_MARKED_CONTAINER_COUNT ? containerCount - 1 : 0;
  return {
    availableEnd: available / capacity,
    onHandEnd: onHand / capacity,
    reorderMark: reorderLevel > 0 ? reorderLevel / capacity : null,
    containerMarks: Array.from({ length: markCount }, (_, index) => (index + 1) / containerCount),
  };
}
