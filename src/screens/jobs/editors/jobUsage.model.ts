import { z } from 'zod';
import type { JobUsage } from '@domain/jobs';
import type { UnitSystem } from '@domain/units';
import type { Product } from '@/backend/types';
import {
  createUsageScale,
  joinProducts,
  toConcentrateAmount,
  toDisplayAmount,
  usageAmountSchema,
  type UsageScale,
} from '../detail/usage/usage.model';

export const jobUsageSchema = z.object({
  usages: z.array(
    z.object({
      productId: z.string(),
      name: z.string(),
      concentratePlanned: z.string(),
      scale: z.custom<UsageScale>(),
      /** Both amounts are in the unit that `scale` displays. */
      savedAmount: z.string(),
      amount: usageAmountSchema,
    }),
  ),
});

export type JobUsageForm = z.infer<typeof jobUsageSchema>;

const NO_USAGE = { concentratePlanned: '0', concentrateUsed: '0' };

export function createUsageValues(
  product: Product,
  unitSystem: UnitSystem,
  { concentratePlanned, concentrateUsed } = NO_USAGE,
): JobUsageForm['usages'][number] {
  const scale = createUsageScale(product.unit, unitSystem, '0');
  const amount = toDisplayAmount(concentrateUsed, scale);
  const { id: productId, name } = product;
  return { productId, name, concentratePlanned, scale, savedAmount: amount, amount };
}

export function toJobUsageForm(
  usages: readonly JobUsage[],
  products: ReadonlyMap<string, Product>,
  unitSystem: UnitSystem,
): JobUsageForm {
  return {
    usages: joinProducts(usages, products).map(({ product, usage }) =>
      createUsageValues(product, unitSystem, usage),
    ),
  };
}

/** Leaves out untouched amounts, which are rounded for display and would move stock if saved. */
export function getCorrections({
  usages,
}: JobUsageForm): Pick<JobUsage, 'productId' | 'concentrateUsed'>[] {
  return usages
    .filter(({ amount, savedAmount }) => amount !== savedAmount)
    .map(({ productId, amount, scale }) => ({
      productId,
      concentrateUsed: toConcentrateAmount(amount, scale),
    }));
}
