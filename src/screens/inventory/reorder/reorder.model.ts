import Big from 'big.js';
import { sumDecimals } from '@domain/decimal';
import { isJobOpen } from '@domain/jobs';
import { calculateAvailableQty } from '@domain/stock';
import type { Job, Product } from '@/backend/types';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import { formatOrder, isProductLow } from '../product.view';
import { sortProducts } from '../sortProducts';

export interface OrderLine {
  product: Product;
  containerCount: string;
  cost: Big;
}

export interface ShortJob {
  job: Job;
  shortages: { product: Product; missingQty: Big }[];
}

/** Returns the fewest containers that end the low stock and make twice the reorder level available. */
export function suggestContainerCount(product: Product): Big {
  const deficit = new Big(product.reorderLevel).minus(calculateAvailableQty(product));
  const targetDeficit = deficit.plus(product.reorderLevel);
  const count = targetDeficit.div(product.containerSize).round(0, Big.roundUp);
  // With a reorder level of 0, landing exactly on the target would still be low.
  return count.times(product.containerSize).gt(deficit) ? count : count.plus(1);
}

export function listOrderLines(products: readonly Product[]): OrderLine[] {
  return sortProducts(products.filter(isProductLow)).map((product) => {
    const containerCount = suggestContainerCount(product);
    const cost = containerCount.times(product.costPerContainer ?? '0');
    return { product, containerCount: containerCount.toFixed(), cost };
  });
}

export function calculateOrderTotal(lines: readonly OrderLine[]): Big {
  return sumDecimals(lines.map((line) => line.cost));
}

/** Gives the stock on hand to the open jobs in the order of work, and returns those left short. */
export function listShortJobs(jobs: readonly Job[], products: readonly Product[]): ShortJob[] {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const remainingByProductId = new Map<string, Big>();
  const getWorkTime = (job: Job) => Date.parse(job.startedAt ?? job.scheduledAt);
  const openJobs = jobs.filter(isJobOpen).sort((a, b) => getWorkTime(a) - getWorkTime(b));

  const shortJobs: ShortJob[] = [];
  for (const job of openJobs) {
    const shortages: ShortJob['shortages'] = [];
    for (const { productId, concentratePlanned } of job.usages) {
      const product = productsById.get(productId);
      if (!product) continue;
      const remaining = remainingByProductId.get(productId) ?? new Big(product.qtyOnHand);
      remainingByProductId.set(productId, remaining.minus(concentratePlanned));
      const missingQty = new Big(concentratePlanned).minus(remaining.gt(0) ? remaining : 0);
      if (missingQty.gt(0)) shortages.push({ product, missingQty });
    }
    if (shortages.length > 0) shortJobs.push({ job, shortages });
  }
  return shortJobs;
}

export function formatOrderText(
  lines: readonly OrderLine[],
  shopName: string,
  format: Formatter,
): string {
  const lineTexts = lines.map(({ product, containerCount }) =>
    i18n.t('inventory:reorder.shareLine', {
      order: formatOrder(containerCount, product, format),
      product: [product.brand, product.name, product.sku && `(${product.sku})`]
        .filter(Boolean)
        .join(' '),
    }),
  );
  return [
    i18n.t('inventory:reorder.shareTitle', { shopName }),
    lineTexts.join('\n'),
    i18n.t('inventory:reorder.shareTotal', { total: format.money(calculateOrderTotal(lines)) }),
  ].join('\n\n');
}
