import { describe, expect, it } from 'vitest';
import {
  calculateMarginPercent,
  calculateRecipeCost,
  getServiceTerms,
  getSizedRecipeLines,
} from './services.ts';

const PRODUCTS = new Map([
  ['cleaner', { unit: 'oz', containerSize: '128', costPerContainer: '64' }],
  ['towel', { unit: 'each', containerSize: '12', costPerContainer: '18' }],
]);
const CLEANER_LINE = { id: 'line', productId: 'cleaner', rtuAmount: '32', dilutionN: '10' };

describe('cost and margin', () => {
  it('acceptance check 5: 32 oz at 1:10 in a 150 service costs 1.45 with a 99.0% margin', () => {
    const cost = calculateRecipeCost([CLEANER_LINE], PRODUCTS);

    expect(cost.toFixed(2)).toBe('1.45');
    expect(calculateMarginPercent('150', cost)?.toFixed(1)).toBe('99.0');
  });

  it('sums the lines before rounding', () => {
    expect(calculateRecipeCost([CLEANER_LINE, CLEANER_LINE], PRODUCTS).toFixed(2)).toBe('2.91');
  });

  it('costs a counted item by its share of the pack', () => {
    const towelLine = { productId: 'towel', rtuAmount: '2', dilutionN: '0' };

    expect(calculateRecipeCost([towelLine], PRODUCTS).toFixed()).toBe('3');
  });

  it('has no margin at a price of 0', () => {
    expect(calculateMarginPercent('0', '1.45')).toBeNull();
  });

  it('has a negative margin when the cost exceeds the price', () => {
    expect(calculateMarginPercent('10', '15')?.toFixed()).toBe('-50');
  });
});

describe('vehicle sizes', () => {
  const service = {
    name: 'Full Detail',
    price: '239',
    durationMin: 180,
    sopId: null,
    recipeLines: [CLEANER_LINE],
    sizeOverrides: [
      { sizeId: 'truck', price: '329', durationMin: 240, usageFactor: '1.25' },
      { sizeId: 'suv', price: '0', durationMin: null, usageFactor: null },
    ],
  };

  it('follows the price and duration of the size', () => {
    expect(getServiceTerms(service, 'truck')).toMatchObject({
      price: '329',
      durationMin: 240,
    });
  });

  it('follows the service in the fields that the size leaves null', () => {
    expect(getServiceTerms(service, 'suv')).toMatchObject({
      price: '0',
      durationMin: 180,
    });
  });

  it.each([
    ['a volume by the usage factor', 'truck', 'cleaner', '32', '40'],
    ['nothing without a usage factor', 'suv', 'cleaner', '32', '32'],
    ['a whole count to the nearest item', 'truck', 'towel', '3', '4'],
    ['a share of an item exactly', 'truck', 'towel', '0.5', '0.625'],
  ])('scales %s', (_title, sizeId, productId, rtuAmount, expectedAmount) => {
    const recipeLines = [{ id: 'line', productId, rtuAmount, dilutionN: '0' }];

    expect(getSizedRecipeLines({ ...service, recipeLines }, sizeId, PRODUCTS)).toMatchObject([
      { rtuAmount: expectedAmount },
    ]);
  });

  it.each([null, 'van'])('follows the service for the size %s, which has no override', (sizeId) => {
    expect(getServiceTerms(service, sizeId)).toMatchObject({ price: '239', durationMin: 180 });
  });
});
