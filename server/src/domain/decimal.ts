import Big from 'big.js';

/** A decimal number: a `Big`, or its string form as stored and sent over the API. */
export type Decimal = Big | string;

export const QUANTITY_DECIMALS = 6;

export function sumDecimals(values: readonly Decimal[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

/** Returns `value` in the stored form of a quantity: rounded half up to 6 decimals. */
export function toQuantityString(value: Decimal): string {
  return new Big(value).round(QUANTITY_DECIMALS, Big.roundHalfUp).toFixed();
}
