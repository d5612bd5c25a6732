import { calculateInvoiceAmountDue } from '../../domain/invoices.ts';
import { formatDate, formatDeduction, formatMoney } from '../../formats.ts';
import type { PdfContent, PdfFile } from '../../pdf/pdfContent.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import type { InvoiceRow } from './tables.ts';

function getHeadline(invoice: InvoiceRow): PdfContent['headline'] {
  const amountDue = calculateInvoiceAmountDue(invoice);
  const value = formatMoney(amountDue.gt(0) ? amountDue : '0', invoice.currency);
  if (invoice.voidedAt) return { label: 'Void, do not pay', value };
  return { label: amountDue.gt(0) ? `Due by ${formatDate(invoice.dueDate)}` : 'Amount due', value };
}

function getBadge(invoice: InvoiceRow): PdfContent['badge'] {
  if (invoice.voidedAt) return { text: 'Void', tone: 'danger' };
  return calculateInvoiceAmountDue(invoice).lte(0) ? { text: 'Paid', tone: 'success' } : undefined;
}

function getSettlement(invoice: InvoiceRow): PdfContent['settlement'] {
  const { amountPaid, currency } = invoice;
  if (amountPaid === '0') return undefined;
  const amountDue = calculateInvoiceAmountDue(invoice);
  return {
    payments: [{ label: 'Payments received', value: formatDeduction(amountPaid, currency) }],
    balance: {
      label: amountDue.lt(0) ? 'Credit' : 'Amount due',
      value: formatMoney(amountDue.abs(), currency),
    },
  };
}

/** Reads nothing but `invoice`, so the PDF shows what was frozen at issue. */
export function renderInvoicePdf(invoice: InvoiceRow): Promise<PdfFile> {
  const { currency } = invoice;
  return renderPdf({
    ...invoice,
    kind: 'Invoice',
    shop: { ...invoice.seller, currency },
    client: invoice.billTo,
    headline: getHeadline(invoice),
    dates: [
      { label: 'Issued', value: formatDate(invoice.issueDate) },
      { label: 'Service date', value: formatDate(invoice.serviceDate) },
    ],
    badge: getBadge(invoice),
    settlement: getSettlement(invoice),
  });
}
