import type { UnitSystem, VolumeUnit } from '@domain/units';
import type { Measure } from '@/screens/inventory/measure/measure.model';
import type { MixMode } from './mix.model';

export type Volume = Measure<VolumeUnit>;

export const DEFAULT_RATIO = '10';

export const RATIO_PRESETS: Record<MixMode, string[]> = {
  fillBottle: ['0', '1', '4', '10', '20', '32', '64', '128', '256'],
  addToWater: ['4', '10', '32', '64', '128', '256', '500'],
};

function createVolumes(unit: VolumeUnit, amounts: string[]): Volume[] {
  return amounts.map((amount) => ({ amount, unit }));
}

export const VOLUME_PRESETS: Record<MixMode, Record<UnitSystem, Volume[]>> = {
  fillBottle: {
    oz: [...createVolumes('oz', ['16', '24', '32', '64']), ...createVolumes('gal', ['1', '5'])],
    ml: [...createVolumes('ml', ['250', '500', '750']), ...createVolumes('L', ['1', '2', '5'])],
  },
  addToWater: {
    oz: createVolumes('gal', ['1', '2', '3', '4', '5']),
    ml: createVolumes('L', ['1', '5', '10', '15', '20']),
  },
};

export const DEFAULT_VOLUMES: Record<UnitSystem, Record<MixMode, Volume>> = {
  oz: { fillBottle: { amount: '32', unit: 'oz' }, addToWater: { amount: '3', unit: 'gal' } },
  ml: { fillBottle: { amount: '1', unit: 'L' }, addToWater: { amount: '10', unit: 'L' } },
};
