import type Big from 'big.js';
import type { z } from 'zod';
import { calculateMixCost, type ContainerPrice } from '@domain/dilution';
import { convertVolume, type UnitSystem } from '@domain/units';
import type { Product } from '@/backend/types';
import { createDecimalSchema, dilutionSchema } from '@/components/forms/numberSchemas';
import { i18n } from '@/i18n/i18n';
import { toSizeMeasure } from '@/screens/inventory/measure/measure.model';
import { calculateMix, type Mix, type MixMode } from './mix.model';
import { DEFAULT_RATIO, DEFAULT_VOLUMES, type Volume } from './presets';

/** What the user has typed or chosen. Each mode remembers its own volume. */
export interface CalculatorInputs {
  mode: MixMode;
  ratio: string;
  volumes: Record<MixMode, Volume>;
  manualPrice: string;
  manualSize: Volume;
  priceCharged: string;
}

type NumericInput = 'ratio' | 'volume' | 'manualPrice' | 'manualSize' | 'priceCharged';

export type LiquidContainer = ContainerPrice & { unit: UnitSystem };

/** A result is null while an input that it depends on is blank or invalid. */
export interface CalculatorResult {
  errors: Record<NumericInput, string | undefined>;
  dilutionN: string | null;
  /** In the shop's units. */
  mix: Mix | null;
  container: LiquidContainer | null;
  mixCost: Big | null;
  priceCharged: string | null;
}

export interface CalculatorSectionProps {
  inputs: CalculatorInputs;
  result: CalculatorResult;
  onChange: (changes: Partial<CalculatorInputs>) => void;
}

const amountSchema = createDecimalSchema();
const positiveAmountSchema = createDecimalSchema({ isPositive: true });
const waterDilutionSchema = dilutionSchema.refine((dilutionN) => dilutionN !== '0', {
  error: () => i18n.t('calculator:ratio.needsWater'),
});

/** Blank text has no value, but is not an error: the user may be about to type. */
function parseInput(
  schema: z.ZodType<string, string>,
  text: string,
): { value: string | null; error?: string } {
  if (text.trim() === '') return { value: null };
  const { data, error } = schema.safeParse(text);
  return { value: data ?? null, error: error?.issues[0]?.message };
}

export function createInitialInputs(unitSystem: UnitSystem): CalculatorInputs {
  return {
    mode: 'fillBottle',
    ratio: DEFAULT_RATIO,
    volumes: DEFAULT_VOLUMES[unitSystem],
    manualPrice: '',
    manualSize: { amount: '', unit: unitSystem },
    priceCharged: '',
  };
}

/** Takes the default dilution and the size of `product`, and drops a price typed for another. */
export function applyProduct(
  inputs: CalculatorInputs,
  product: Product,
  unitSystem: UnitSystem,
): CalculatorInputs {
  const { amount, unit } = toSizeMeasure(product, unitSystem);
  return {
    ...inputs,
    ratio: product.defaultDilutionN ?? inputs.ratio,
    manualPrice: '',
    manualSize: unit === 'each' ? inputs.manualSize : { amount, unit },
  };
}

/** Returns the container of `product`, or null when this user does not have its cost. */
export function getProductContainer(product: Product | undefined): LiquidContainer | null {
  if (product?.costPerContainer === undefined || product.unit === 'each') return null;
  const { containerSize, costPerContainer, unit } = product;
  return { containerSize, costPerContainer, unit };
}

/** Without a `productContainer`, the costs come from the manual price and size. */
export function calculateResult(
  inputs: CalculatorInputs,
  productContainer: LiquidContainer | null,
  unitSystem: UnitSystem,
): CalculatorResult {
  const { mode, volumes, manualSize } = inputs;
  const ratio = parseInput(
    mode === 'addToWater' ? waterDilutionSchema : dilutionSchema,
    inputs.ratio,
  );
  const volume = parseInput(positiveAmountSchema, volumes[mode].amount);
  const price = parseInput(amountSchema, inputs.manualPrice);
  const size = parseInput(positiveAmountSchema, manualSize.amount);
  const priceCharged = parseInput(amountSchema, inputs.priceCharged);

  const mixVolume = volume.value && convertVolume(volume.value, volumes[mode].unit, unitSystem);
  const mix = mixVolume && ratio.value ? calculateMix(mode, mixVolume, ratio.value) : null;
  const containerSize = size.value && convertVolume(size.value, manualSize.unit, unitSystem);
  const manualContainer =
    containerSize && price.value
      ? { containerSize, costPerContainer: price.value, unit: unitSystem }
      : null;
  const container = productContainer ?? manualContainer;

  return {
    errors: {
      ratio: ratio.error,
      volume: volume.error,
      manualPrice: price.error,
      manualSize: size.error,
      priceCharged: priceCharged.error,
    },
    dilutionN: ratio.value,
    mix,
    container,
    mixCost:
      mix && container && ratio.value
        ? calculateMixCost(
            container,
            convertVolume(mix.total, unitSystem, container.unit),
            ratio.value,
          )
        : null,
    priceCharged: priceCharged.value,
  };
}
