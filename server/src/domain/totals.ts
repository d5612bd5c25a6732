import Big from 'big.js';
import { sumDecimals } from './decimal.ts';
import { roundMoney } from './money.ts';

/** Multiplying by it is exact, and many times faster than dividing by 100. */
const ONE_PERCENT = new Big('0.01');

/** An estimate, a job or an invoice. The amounts are absent from a detailer's replica. */
export interface PricedDocument {
  lines: readonly { qty: number; unitPrice?: string }[];
  discount?: string;
  /** A percentage. */
  taxRate?: string;
}

export interface Totals {
  subtotal: Big;
  discount: Big;
  /** The discounted total before tax: the base of margins and revenue. */
  netTotal: Big;
  tax: Big;
  total: Big;
}

export function calculateLineTotal(line: PricedDocument['lines'][number], currency: string): Big {
  return roundMoney(line.unitPrice ?? '0', currency).times(line.qty);
}

/** Returns the amounts charged, in whole minor units. The discount is capped at the subtotal. */
export function calculateTotals(document: PricedDocument, currency: string): Totals {
  const subtotal = sumDecimals(document.lines.map((line) => calculateLineTotal(line, currency)));
  const requestedDiscount = roundMoney(document.discount ?? '0', currency);
  const discount = requestedDiscount.gt(subtotal) ? subtotal : requestedDiscount;
  const netTotal = subtotal.minus(discount);
  const tax = roundMoney(netTotal.times(document.taxRate ?? '0').times(ONE_PERCENT), currency);
  return { subtotal, discount, netTotal, tax, total: netTotal.plus(tax) };
}
