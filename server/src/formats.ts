import type { Decimal } from './domain/decimal.ts';
import { roundMoney } from './domain/money.ts';
import { calculateTotals, type PricedDocument } from './domain/totals.ts';

// The formats of everything that the server shows to a customer: PDFs, emails and pages.

const LOCALE = 'en-US';

const dateFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'long', timeZone: 'UTC' });

export interface LabeledValue {
  label: string;
  value: string;
}

export function formatMoney(amount: Decimal, currency: string): string {
  const numberFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency });
  return numberFormat.format(roundMoney(amount, currency).toNumber());
}

/** Formats an amount that reduces a total, such as a discount or a payment, with a minus sign. */
export function formatDeduction(amount: Decimal, currency: string): string {
  return `−${formatMoney(amount, currency)}`;
}

/** Formats a calendar date (`YYYY-MM-DD`) as "June 3, 2030". */
export function formatDate(date: string): string {
  return dateFormat.format(new Date(date));
}

/** Returns the rows that lead up to the total: the subtotal, then any discount and any tax. */
export function formatSubtotalRows(document: PricedDocument, currency: string): LabeledValue[] {
  const { subtotal, discount, tax } = calculateTotals(document, currency);
  const rows = [{ label: 'Subtotal', value: formatMoney(subtotal, currency) }];
  if (discount.gt(0)) rows.push({ label: 'Discount', value: formatDeduction(discount, currency) });
  if (Number(document.taxRate) > 0) {
    rows.push({ label: `Tax (${document.taxRate}%)`, value: formatMoney(tax, currency) });
  }
  return rows;
}

export function formatTotal(document: PricedDocument, currency: string): string {
  return formatMoney(calculateTotals(document, currency).total, currency);
}
