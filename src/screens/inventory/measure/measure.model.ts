import Big from 'big.js';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { toQuantityString, type Decimal } from '@domain/decimal';
import { LIMITS } from '@domain/limits';
import {
  convertQuantity,
  convertVolume,
  getDisplayUnit,
  VOLUME_UNITS,
  type ProductUnit,
  type UnitSystem,
  type VolumeUnit,
} from '@domain/units';
import { createDecimalSchema } from '@/components/forms/numberSchemas';
import { i18n } from '@/i18n/i18n';

/** One container: a `bottle` of a liquid, or a `pack` of pieces. */
export type ContainerUnit = 'bottle' | 'pack';
export type MeasureUnit = VolumeUnit | 'each' | ContainerUnit;

/** A number with its unit. In a form, `amount` is the typed text. */
export interface Measure<Unit extends MeasureUnit = MeasureUnit> {
  amount: string;
  unit: Unit;
}

export interface Container {
  containerSize: string;
  unit: ProductUnit;
}

const CONVERTED_DECIMALS = 2;
const QUANTITY_LIMIT = new Big(10).pow(LIMITS.integerDigits);

export function getContainerUnit(unit: ProductUnit): ContainerUnit {
  return unit === 'each' ? 'pack' : 'bottle';
}

/** Returns the units in which a quantity of a product can be entered. */
export function getQuantityUnits(isLiquid: boolean): MeasureUnit[] {
  return isLiquid ? ['bottle', ...VOLUME_UNITS] : ['pack', 'each'];
}

export function getUnitSymbol(unit: MeasureUnit): string {
  return unit === 'bottle' || unit === 'pack'
    ? i18n.t(`inventory:measure.symbols.${unit}`)
    : i18n.t(`units.${unit}`);
}

/** Returns `measure` as a stored quantity in the unit of `container`. */
export function convertMeasure({ amount, unit }: Measure, container: Container): string {
  if (unit === 'bottle' || unit === 'pack') {
    return toQuantityString(new Big(amount).times(container.containerSize));
  }
  if (unit === 'each' || container.unit === 'each') return toQuantityString(amount);
  return toQuantityString(convertVolume(amount, unit, container.unit));
}

/** Returns a stored quantity in the shop's units. Only a converted amount is rounded. */
export function toDisplayMeasure(
  quantity: Decimal,
  unit: ProductUnit,
  unitSystem: UnitSystem,
): Measure<ProductUnit> {
  const displayUnit = getDisplayUnit(unit, unitSystem);
  const amount = convertQuantity(quantity, unit, displayUnit);
  const shownAmount = displayUnit === unit ? amount : amount.round(CONVERTED_DECIMALS);
  return { amount: shownAmount.toFixed(), unit: displayUnit };
}

/** Returns a container's size as its label would give it: whole gallons, or liters from 1 L. */
export function toSizeMeasure(
  container: Container,
  unitSystem: UnitSystem,
): Measure<VolumeUnit | 'each'> {
  const size = toDisplayMeasure(container.containerSize, container.unit, unitSystem);
  if (size.unit === 'each') return size;
  const largeUnit = size.unit === 'oz' ? 'gal' : 'L';
  const amount = convertVolume(size.amount, size.unit, largeUnit);
  const isLarge = amount.gte(1) && (largeUnit === 'L' || amount.mod(1).eq(0));
  return isLarge ? { amount: amount.toFixed(), unit: largeUnit } : size;
}

/**
 * Validates a typed measure. Gives null while it equals `initialMeasure`, so that a stored value
 * which is negative, or was rounded for display, is neither refused nor overwritten.
 */
export function createMeasureSchema(
  initialMeasure: Measure | null,
  rules: { isPositive?: boolean } = {},
): z.ZodType<Measure | null, Measure> {
  const amountSchema = createDecimalSchema(rules);
  return z.custom<Measure>().transform((measure, context) => {
    if (isEqual(measure, initialMeasure)) return null;
    const result = amountSchema.safeParse(measure.amount);
    if (result.success) return { amount: result.data, unit: measure.unit };
    for (const { message } of result.error.issues) context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Reports at `field` a converted `quantity` that the API would refuse. */
export function checkQuantityRange(
  context: z.RefinementCtx,
  field: string,
  quantity: string,
  { isPositive = false } = {},
): void {
  if (QUANTITY_LIMIT.lte(quantity)) {
    const message = i18n.t('inventory:measure.tooLarge');
    context.addIssue({ code: 'custom', path: [field], message });
  } else if (isPositive && quantity === '0') {
    context.addIssue({ code: 'custom', path: [field], message: i18n.t('validation.positive') });
  }
}
