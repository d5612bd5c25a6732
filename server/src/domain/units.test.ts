import { describe, expect, it } from 'vitest';
import { calculateConcentrateAmount } from './dilution.ts';
import { convertQuantity, convertVolume, getDisplayUnit } from './units.ts';

describe('convertVolume', () => {
  it.each([
    ['oz', '29.5735295625', 'ml'],
    ['pt', '16', 'oz'],
    ['qt', '32', 'oz'],
    ['gal', '128', 'oz'],
    ['gal', '3.785411784', 'L'],
    ['L', '1000', 'ml'],
  ] as const)('converts 1 %s to exactly %s %s', (fromUnit, expectedAmount, toUnit) => {
    expect(convertVolume('1', fromUnit, toUnit).toFixed()).toBe(expectedAmount);
  });

  it('gives 115 ml of product for a gallon at 1:32', () => {
    const ounces = calculateConcentrateAmount('128', '32');

    expect(convertVolume(ounces, 'oz', 'ml').toFixed(0)).toBe('115');
  });
});

describe('convertQuantity', () => {
  it('converts a volume', () => {
    expect(convertQuantity('500', 'ml', 'oz').toFixed(4)).toBe('16.9070');
  });

  it('leaves a count unchanged', () => {
    expect(convertQuantity('12', 'each', 'ml').toFixed()).toBe('12');
  });
});

describe('getDisplayUnit', () => {
  it("shows a volume in the shop's unit", () => {
    expect(getDisplayUnit('oz', 'ml')).toBe('ml');
  });

  it('shows a count as a count', () => {
    expect(getDisplayUnit('each', 'ml')).toBe('each');
  });
});
