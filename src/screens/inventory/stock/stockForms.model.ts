import Big from 'big.js';
import { z } from 'zod';
import { toQuantityString } from '@domain/decimal';
import type { UnitSystem } from '@domain/units';
import type { Product } from '@/backend/types';
import { createDecimalSchema } from '@/components/forms/numberSchemas';
import {
  checkQuantityRange,
  convertMeasure,
  createMeasureSchema,
  toDisplayMeasure,
  type Measure,
} from '../measure/measure.model';

export interface ReceiptValues {
  containerCount: string;
  costPerContainer: string;
  shouldUpdateCost: boolean;
}

export interface Receipt extends ReceiptValues {
  delta: string;
  totalCost: Big;
  isCostChanged: boolean;
}

export function createReceiptSchema(product: Product): z.ZodType<Receipt, ReceiptValues> {
  return z
    .object({
      containerCount: createDecimalSchema({ isPositive: true }),
      costPerContainer: createDecimalSchema(),
      shouldUpdateCost: z.boolean(),
    })
    .transform((values, context) => {
      const containerCount = new Big(values.containerCount);
      const delta = toQuantityString(containerCount.times(product.containerSize));
      checkQuantityRange(context, 'containerCount', delta, { isPositive: true });
      return {
        ...values,
        delta,
        totalCost: containerCount.times(values.costPerContainer),
        isCostChanged: !new Big(values.costPerContainer).eq(product.costPerContainer ?? '0'),
      };
    });
}

export interface CountValues {
  fullCount: string;
  remainder: Measure;
}

/** Splits the stock on record into full containers and the rest. Negative stock counts as none. */
function splitStock({ qtyOnHand, containerSize }: Product): { fullCount: Big; remainder: Big } {
  const quantity = new Big(qtyOnHand).gt(0) ? new Big(qtyOnHand) : new Big(0);
  const remainder = quantity.mod(containerSize);
  return { fullCount: quantity.minus(remainder).div(containerSize), remainder };
}

export function toCountValues(product: Product, unitSystem: UnitSystem): CountValues {
  const { fullCount, remainder } = splitStock(product);
  return {
    fullCount: fullCount.toFixed(),
    remainder: toDisplayMeasure(remainder, product.unit, unitSystem),
  };
}

/** `original` is the product when the form opened. An untouched remainder keeps its exact value. */
export function createCountSchema(
  original: Product,
  unitSystem: UnitSystem,
): z.ZodType<{ countedQty: string }, CountValues> {
  return z
    .object({
      fullCount: createDecimalSchema(),
      remainder: createMeasureSchema(toCountValues(original, unitSystem).remainder),
    })
    .transform(({ fullCount, remainder }, context) => {
      const fullQty = new Big(fullCount).times(original.containerSize);
      const remainderQty = remainder
        ? convertMeasure(remainder, original)
        : splitStock(original).remainder;
      const countedQty = toQuantityString(fullQty.plus(remainderQty));
      checkQuantityRange(context, 'fullCount', countedQty);
      return { countedQty };
    });
}
