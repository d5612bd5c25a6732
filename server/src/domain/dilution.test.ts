import { describe, expect, it } from 'vitest';
import {
  calculateConcentrateAmount,
  calculateConcentrateUnitCost,
  calculateMixCost,
} from './dilution.ts';

const GALLON_AT_64 = { containerSize: '128', costPerContainer: '64' };

describe('unit costs', () => {
  it('acceptance check 4: 128 oz at 64.00 and 1:10 cost 0.5000 and 0.0455 per oz', () => {
    expect(calculateConcentrateUnitCost(GALLON_AT_64).toFixed(4)).toBe('0.5000');
    expect(calculateMixCost(GALLON_AT_64, '1', '10').toFixed(4)).toBe('0.0455');
  });

  it('gives an undiluted product the cost of its concentrate', () => {
    expect(calculateMixCost(GALLON_AT_64, '1', '0').toFixed()).toBe('0.5');
  });
});

describe('calculateConcentrateAmount', () => {
  it.each([
    ['32', '4', '6.40'],
    ['30', '2', '10.00'],
    ['128', '32', '3.88'],
    ['128', '4', '25.60'],
    ['16', '0', '16.00'],
  ])('fills %s oz at 1:%s with %s oz of product', (mixVolume, dilutionN, expectedAmount) => {
    expect(calculateConcentrateAmount(mixVolume, dilutionN).toFixed(2)).toBe(expectedAmount);
  });
});

describe('calculateMixCost', () => {
  it('prices a mixed gallon of a 12.30 gallon at 1:256 at 0.048', () => {
    const container = { containerSize: '128', costPerContainer: '12.30' };

    expect(calculateMixCost(container, '128', '256').toFixed(3)).toBe('0.048');
  });

  it('keeps a half cent exact when the unit cost is a repeating decimal', () => {
    const container = { containerSize: '3', costPerContainer: '1' };

    expect(calculateMixCost(container, '0.045', '2').toFixed()).toBe('0.005');
  });
});
