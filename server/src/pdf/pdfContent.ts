import type { LabeledValue } from '../formats.ts';

export interface PdfFile {
  fileName: string;
  content: Buffer;
}

export interface PdfParty {
  name: string;
  email: string | null;
  phone: string | null;
  address: string | null;
}

/** What an estimate or an invoice prints. The renderer calculates and formats the totals. */
export interface PdfContent {
  kind: 'Estimate' | 'Invoice';
  number: number;
  shop: PdfParty & { currency: string };
  client: PdfParty;
  vehicle: {
    year: number | null;
    make: string;
    model: string;
    color: string | null;
    plate: string | null;
  };
  /** The large figure at the top, such as the total or the balance due. */
  headline: LabeledValue;
  /** Up to two, beside the headline. */
  dates: LabeledValue[];
  /** A pill under the number, such as "Paid" or "Void". */
  badge?: { text: string; tone: 'success' | 'danger' };
  lines: readonly { description: string; qty: number; unitPrice?: string }[];
  discount?: string;
  taxRate?: string;
  /** Printed under the total, as on an invoice. */
  settlement?: { payments: LabeledValue[]; balance: LabeledValue };
  notes?: string;
}
