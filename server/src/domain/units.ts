import Big from 'big.js';
import type { Decimal } from './decimal.ts';

export const UNIT_SYSTEMS = ['oz', 'ml'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The units that a product is stored in. `oz` is the US fluid ounce. */
export const PRODUCT_UNITS = ['oz', 'ml', 'each'] as const;
export type ProductUnit = (typeof PRODUCT_UNITS)[number];

/** The units that a volume can be entered in. `gal`, `qt` and `pt` are US liquid measures. */
export const VOLUME_UNITS = ['oz', 'pt', 'qt', 'gal', 'ml', 'L'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

const MILLILITERS_PER_OUNCE = new Big('29.5735295625');

const MILLILITERS_PER_UNIT: Record<VolumeUnit, Big> = {
  oz: MILLILITERS_PER_OUNCE,
  pt: MILLILITERS_PER_OUNCE.times(16),
  qt: MILLILITERS_PER_OUNCE.times(32),
  gal: MILLILITERS_PER_OUNCE.times(128),
  ml: new Big(1),
  L: new Big(1000),
};

export function convertVolume(amount: Decimal, fromUnit: VolumeUnit, toUnit: VolumeUnit): Big {
  if (fromUnit === toUnit) return new Big(amount);
  return MILLILITERS_PER_UNIT[fromUnit].times(amount).div(MILLILITERS_PER_UNIT[toUnit]);
}

/** Converts between product units. A count (`each`) on either side is returned unchanged. */
export function convertQuantity(amount: Decimal, fromUnit: ProductUnit, toUnit: ProductUnit): Big {
  if (fromUnit === 'each' || toUnit === 'each') return new Big(amount);
  return convertVolume(amount, fromUnit, toUnit);
}

/** Returns the unit in which a shop that uses `unitSystem` sees a product stored in `unit`. */
export function getDisplayUnit(unit: ProductUnit, unitSystem: UnitSystem): ProductUnit {
  return unit === 'each' ? 'each' : unitSystem;
}
