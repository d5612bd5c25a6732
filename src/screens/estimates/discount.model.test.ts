import { createFormatter } from '@/i18n/formatter';
import { parseDiscount } from './discount.model';

function createFormat(currency = 'USD') {
  return createFormatter({
    locale: 'en-US',
    currency,
    unitSystem: 'oz',
    timeZone: 'America/Chicago',
    uses24HourClock: false,
  });
}

describe('parseDiscount', () => {
  it.each([
    ['amount', '', '0'],
    ['amount', '12,50', '12.5'],
    ['amount', '99.99', '99.99'],
    ['percent', '15', '15'],
    ['percent', '50', '50'],
    ['percent', '100', '99.99'],
  ] as const)('reads the %s "%s" of 99.99 as %s', (mode, text, expectedAmount) => {
    expect(parseDiscount({ mode, text }, '99.99', createFormat())).toEqual({
      amount: expectedAmount,
    });
  });

  it("rounds a percentage to the currency's minor unit", () => {
    const result = parseDiscount({ mode: 'percent', text: '15' }, '1250', createFormat('JPY'));

    expect(result).toEqual({ amount: '188' });
  });

  it.each([
    ['amount', '100', 'Enter no more than the subtotal, $99.99.'],
    ['amount', '-5', 'Enter 0 or more.'],
    ['percent', '101', 'Enter 100 or less.'],
  ] as const)('refuses the %s "%s"', (mode, text, expectedError) => {
    expect(parseDiscount({ mode, text }, '99.99', createFormat())).toEqual({
      error: expectedError,
    });
  });
});
