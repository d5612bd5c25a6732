import { createTestFormatter } from '@test/createTestFormatter';
import { buildProduct } from '@test/records';
import type { Product } from '@/backend/types';
import { formatContainerCount, formatContainerSize, formatUnitCosts } from './product.view';
import { getStockLevelLayout } from './stockLevel.view';

it.each<[Partial<Product>, string | undefined]>([
  [{ qtyOnHand: '256' }, '2 bottles'],
  [{ qtyOnHand: '128' }, '1 bottle'],
  [{ qtyOnHand: '4' }, '0.03 bottles'],
  [{ qtyOnHand: '-4' }, undefined],
  [{ unit: 'each', containerSize: '24', qtyOnHand: '36' }, '1.5 packs'],
  [{ unit: 'each', containerSize: '1', qtyOnHand: '36' }, undefined],
])('counts %j as %s', (fields, expected) => {
  expect(formatContainerCount(buildProduct(fields), createTestFormatter())).toBe(expected);
});

it.each([
  ['640', 'oz', '5 gal'],
  ['130', 'oz', '130 oz'],
  ['128', 'ml', '3.79 L'],
  ['16', 'ml', '473.18 ml'],
] as const)(
  'shows a container of %s oz in a %s shop as %s',
  (containerSize, unitSystem, expected) => {
    const format = createTestFormatter(unitSystem);

    expect(formatContainerSize({ containerSize, unit: 'oz' }, format)).toBe(expected);
  },
);

it('converts a unit cost for an ml shop, and adds the cost per liter', () => {
  const gallon = { containerSize: '128', costPerContainer: '64', unit: 'oz' } as const;

  expect(formatUnitCosts(gallon, '0', createTestFormatter('ml'))).toEqual([
    '$0.0169 per ml',
    '$16.9070 per L',
  ]);
});

describe('the level bar', () => {
  it('spans whole containers, with the reserved part at the end of the stock', () => {
    const product = buildProduct({ qtyOnHand: '192', qtyReserved: '32', reorderLevel: '64' });

    expect(getStockLevelLayout(product)).toEqual({
      availableEnd: 0.625,
      onHandEnd: 0.75,
      reorderMark: 0.25,
      containerMarks: [0.5],
    });
  });

  it('is empty for negative stock', () => {
    const product = buildProduct({ qtyOnHand: '-5', reorderLevel: '0' });

    expect(getStockLevelLayout(product)).toMatchObject({ availableEnd: 0, onHandEnd: 0 });
  });
});
