import Big from 'big.js';
import type { Decimal } from '@domain/decimal';
import { calculateConcentrateAmount } from '@domain/dilution';

export const MIX_MODES = ['fillBottle', 'addToWater'] as const;
export type MixMode = (typeof MIX_MODES)[number];

/** Unrounded amounts, in the unit of the volume that they were calculated from. */
export interface Mix {
  concentrate: Big;
  water: Big;
  total: Big;
}

/**
 * `volume` is the finished mix in `fillBottle` mode. In `addToWater` mode it is the water alone,
 * and `dilutionN` must be greater than 0.
 */
export function calculateMix(mode: MixMode, volume: Decimal, dilutionN: Decimal): Mix {
  const amount = new Big(volume);
  if (mode === 'addToWater') {
    const concentrate = amount.div(dilutionN);
    return { concentrate, water: amount, total: amount.plus(concentrate) };
  }
  const concentrate = calculateConcentrateAmount(amount, dilutionN);
  return { concentrate, water: amount.minus(concentrate), total: amount };
}
