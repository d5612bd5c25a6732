import { describe, expect, it } from 'vitest';
import { calculateLineTotal, calculateTotals } from './totals.ts';

describe('calculateLineTotal', () => {
  it.each([
    ['USD', '1.005', '3.03'],
    ['JPY', '99.5', '300'],
    ['KWD', '1.0005', '3.003'],
  ])('rounds a %s unit price of %s half up before multiplying', (currency, unitPrice, expected) => {
    expect(calculateLineTotal({ qty: 3, unitPrice }, currency).toFixed()).toBe(expected);
  });
});

describe('calculateTotals', () => {
  it('gives exactly 0 for 3 × 33.33 less 99.99', () => {
    const document = { lines: [{ qty: 3, unitPrice: '33.33' }], discount: '99.99' };

    expect(calculateTotals(document, 'USD').total.toFixed()).toBe('0');
  });

  it('taxes the discounted total and rounds half up', () => {
    const document = { lines: [{ qty: 1, unitPrice: '160' }], discount: '10', taxRate: '8.25' };

    const { netTotal, tax, total } = calculateTotals(document, 'USD');

    expect([netTotal, tax, total].map(String)).toEqual(['150', '12.38', '162.38']);
  });

  it('caps the discount at the subtotal', () => {
    const document = { lines: [{ qty: 2, unitPrice: '20' }], discount: '50' };

    expect(calculateTotals(document, 'USD').discount.toFixed()).toBe('40');
  });

  it("gives 0 for a detailer's copy, which has no amounts", () => {
    expect(calculateTotals({ lines: [{ qty: 2 }] }, 'USD').total.toFixed()).toBe('0');
  });
});
