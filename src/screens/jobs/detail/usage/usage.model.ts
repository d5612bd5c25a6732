import Big from 'big.js';
import { sumDecimals, toQuantityString, type Decimal } from '@domain/decimal';
import { calculateConcentrateAmount } from '@domain/dilution';
import type { JobLine, JobUsage } from '@domain/jobs';
import { convertQuantity, getDisplayUnit, type ProductUnit, type UnitSystem } from '@domain/units';
import type { Product } from '@/backend/types';
import { createDecimalSchema } from '@/components/forms/numberSchemas';
import { allowBlank } from '@/components/forms/textSchemas';

export type UsageMode = 'concentrate' | 'mixed';

/** How the number that the user enters relates to the stored amount of concentrate. */
export interface UsageScale {
  storedUnit: ProductUnit;
  displayUnit: ProductUnit;
  /** 0 when the user enters concentrate. */
  dilutionN: string;
}

export const MAX_USAGE_AMOUNT = 1_000_000;

/** A cleared field means that none was used. */
export const usageAmountSchema = allowBlank(
  createDecimalSchema({ max: MAX_USAGE_AMOUNT }),
).transform((amount) => amount ?? '0');

/** The stepper's step by unit, for concentrate and for a mix. */
const STEPS = {
  oz: { concentrate: '0.5', mixed: '4' },
  ml: { concentrate: '10', mixed: '100' },
  each: { concentrate: '1', mixed: '1' },
} as const;

/**
 * Returns the N of the 1:N ratio at which the job mixes `product`. Several ratios give their
 * overall ratio, and an unplanned product gives its default.
 */
export function getUsageDilutionN(lines: readonly JobLine[], product: Product): Big {
  const mixes = lines.flatMap(({ qty, recipeLines }) =>
    recipeLines
      .filter(({ productId }) => productId === product.id)
      .map(({ rtuAmount, dilutionN }) => ({ volume: new Big(rtuAmount).times(qty), dilutionN })),
  );
  const concentrateAmount = sumDecimals(
    mixes.map(({ volume, dilutionN }) => calculateConcentrateAmount(volume, dilutionN)),
  );
  if (concentrateAmount.eq(0)) return new Big(product.defaultDilutionN ?? 0);
  const mixVolume = sumDecimals(mixes.map(({ volume }) => volume));
  return new Big(toQuantityString(mixVolume.div(concentrateAmount).minus(1)));
}

export function createUsageScale(
  storedUnit: ProductUnit,
  unitSystem: UnitSystem,
  dilutionN: Decimal,
): UsageScale {
  const displayUnit = getDisplayUnit(storedUnit, unitSystem);
  return { storedUnit, displayUnit, dilutionN: new Big(dilutionN).toFixed() };
}

export function toMixVolume(concentrateAmount: string, { dilutionN }: UsageScale): Big {
  return new Big(dilutionN).plus(1).times(concentrateAmount);
}

/** Rounds to 2 decimals, and to a whole number from 1,000 up so that it fits the stepper. */
export function toDisplayAmount(concentrateAmount: string, scale: UsageScale): string {
  const mixVolume = toMixVolume(concentrateAmount, scale);
  const amount = convertQuantity(mixVolume, scale.storedUnit, scale.displayUnit);
  return amount.round(amount.lt(1000) ? 2 : 0, Big.roundHalfUp).toFixed();
}

export function toConcentrateAmount(displayAmount: string, scale: UsageScale): string {
  const mixVolume = convertQuantity(displayAmount, scale.displayUnit, scale.storedUnit);
  return toQuantityString(calculateConcentrateAmount(mixVolume, scale.dilutionN));
}

export function getUsageStep({ displayUnit, dilutionN }: UsageScale): string {
  return STEPS[displayUnit][dilutionN === '0' ? 'concentrate' : 'mixed'];
}

/** Leaves out a usage whose product is not on the phone yet. */
export function joinProducts(
  usages: readonly JobUsage[],
  products: ReadonlyMap<string, Product>,
): { usage: JobUsage; product: Product }[] {
  return usages.flatMap((usage) => {
    const product = products.get(usage.productId);
    return product ? { usage, product } : [];
  });
}

export interface Deduction {
  product: Product;
  concentrateUsed: string;
  /** True when the job uses more than is on hand. */
  isShort: boolean;
}

/** Returns what completing a job takes from stock. */
export function getDeductions(
  usages: readonly JobUsage[],
  products: ReadonlyMap<string, Product>,
): Deduction[] {
  return joinProducts(usages, products).flatMap(({ product, usage: { concentrateUsed } }) => {
    if (new Big(concentrateUsed).eq(0)) return [];
    return { product, concentrateUsed, isShort: new Big(concentrateUsed).gt(product.qtyOnHand) };
  });
}
