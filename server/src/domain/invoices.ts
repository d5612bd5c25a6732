import type Big from 'big.js';
import { calculateTotals, type PricedDocument } from './totals.ts';

export const MAX_PAYMENT_TERM_DAYS = 365;

/** The shop or the client, as named on an invoice. */
export interface InvoiceParty {
  name: string;
  email: string | null;
  phone: string | null;
  address: string | null;
}

export interface InvoiceVehicle {
  year: number | null;
  make: string;
  model: string;
  color: string | null;
  plate: string | null;
}

export interface InvoiceLine {
  description: string;
  qty: number;
  unitPrice: string;
}

/** What can be corrected on a completed job while it has no active invoice. */
export interface JobCharges {
  linePrices: { lineId: string; unitPrice: string }[];
  discount: string;
  taxRate: string;
}

/** Returns the invoice that is not void. A job has at most one. */
export function findActiveInvoice<Invoice extends { voidedAt: string | null }>(
  invoices: readonly Invoice[] = [],
): Invoice | undefined {
  return invoices.find((invoice) => invoice.voidedAt === null);
}

/** Returns the total less the payments made before issue: negative if they exceeded it. */
export function calculateInvoiceAmountDue(
  invoice: PricedDocument & { currency: string; amountPaid: string },
): Big {
  return calculateTotals(invoice, invoice.currency).total.minus(invoice.amountPaid);
}

/** Returns the fields of a job with `lines` after `charges` are applied. */
export function applyJobCharges<Line extends { id: string; unitPrice?: string }>(
  lines: readonly Line[],
  { linePrices, discount, taxRate }: JobCharges,
): { lines: Line[]; discount: string; taxRate: string } {
  const pricesByLineId = new Map(linePrices.map(({ lineId, unitPrice }) => [lineId, unitPrice]));
  return {
    lines: lines.map((line) => ({
      ...line,
      unitPrice: pricesByLineId.get(line.id) ?? line.unitPrice,
    })),
    discount,
    taxRate,
  };
}
