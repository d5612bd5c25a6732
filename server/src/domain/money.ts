import Big from 'big.js';
import type { Decimal } from './decimal.ts';

const minorUnitDigitsByCurrency = new Map<string, number>();

/** Returns the number of decimals in the minor unit of the ISO 4217 `currency`. */
export function getMinorUnitDigits(currency: string): number {
  let digits = minorUnitDigitsByCurrency.get(currency);
  if (digits === undefined) {
    const numberFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
    digits = numberFormat.resolvedOptions().maximumFractionDigits ?? 2;
    minorUnitDigitsByCurrency.set(currency, digits);
  }
  return digits;
}

/** Rounds an amount that is charged half up to the minor unit of `currency`. */
export function roundMoney(amount: Decimal, currency: string): Big {
  return new Big(amount).round(getMinorUnitDigits(currency), Big.roundHalfUp);
}

/** Returns `amount` rounded to the minor unit of `currency`, with trailing zeros: "150.00". */
export function toMoneyString(amount: Decimal, currency: string): string {
  return roundMoney(amount, currency).toFixed(getMinorUnitDigits(currency));
}
