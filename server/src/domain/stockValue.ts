import Big from 'big.js';
import { sumDecimals } from './decimal.ts';

/** `costPerContainer` is absent from a detailer's replica. */
export interface StockedProduct {
  containerSize: string;
  costPerContainer?: string;
  qtyOnHand: string;
}

/** Returns the unrounded value of the stock on hand at current costs. Negative stock counts as 0. */
export function calculateStockValue(products: readonly StockedProduct[]): Big {
  // Division is slow in big.js, so the products of one container size share one.
  const dividendsBySize = new Map<string, Big>();
  for (const { containerSize, costPerContainer = '0', qtyOnHand } of products) {
    if (qtyOnHand.startsWith('-')) continue;
    const dividend = new Big(costPerContainer).times(qtyOnHand);
    dividendsBySize.set(containerSize, dividend.plus(dividendsBySize.get(containerSize) ?? '0'));
  }
  return sumDecimals([...dividendsBySize].map(([size, dividend]) => dividend.div(size)));
}
