import type Big from 'big.js';
import { sumDecimals } from './decimal.ts';
import { calculateMixCost } from './dilution.ts';
import { getContainerPrice, type CatalogProduct } from './services.ts';

/** Returns the unrounded value of the stock on hand at current costs. Negative stock counts as 0. */
export function calculateStockValue(
  products: readonly (CatalogProduct & { qtyOnHand: string })[],
): Big {
  return sumDecimals(
    products
      .filter((product) => !product.qtyOnHand.startsWith('-'))
      .map((product) => calculateMixCost(getContainerPrice(product), product.qtyOnHand, '0')),
  );
}
