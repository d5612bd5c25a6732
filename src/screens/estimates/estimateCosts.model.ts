import type Big from 'big.js';
import type { EstimateLine } from '@domain/estimates';
import { createJobPlan } from '@domain/jobPlan';
import { calculateJobDurationMin, calculateJobProductCost } from '@domain/jobs';
import { calculateAvailableQty } from '@domain/stock';
import type { Product } from '@/backend/types';
import type { Replica } from '@/sync/replica';

export interface Shortage {
  product: Product;
  neededQty: string;
  /** On hand less what open jobs reserve. It can be negative. */
  availableQty: Big;
}

export interface EstimateCosts {
  productCost: Big;
  durationMin: number;
  shortages: Shortage[];
}

/** Plans the job that accepting `lines` would create, and returns what it takes and what it lacks. */
export function calculateEstimateCosts(
  lines: readonly EstimateLine[],
  sizeId: string | null,
  catalog: Pick<Replica, 'services' | 'sops' | 'products'>,
): EstimateCosts {
  const plan = createJobPlan(lines, sizeId, catalog);
  const shortages = plan.usages.flatMap(({ productId, concentratePlanned: neededQty }) => {
    const product = catalog.products.get(productId);
    if (!product || neededQty === '0') return [];
    const availableQty = calculateAvailableQty(product);
    return availableQty.lt(neededQty) ? { product, neededQty, availableQty } : [];
  });
  return {
    productCost: calculateJobProductCost(plan),
    durationMin: calculateJobDurationMin(plan),
    shortages,
  };
}
