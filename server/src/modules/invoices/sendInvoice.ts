import type Big from 'big.js';
import type { ShopContext } from '../../context.ts';
import { getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { calculateJobBalance } from '../../domain/payments.ts';
import { calculateTotals } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { formatDate, formatDeduction, formatMoney } from '../../formats.ts';
import { Problem } from '../../http/problem.ts';
import { sendClientEmail, type ClientMessage } from '../../mail/clientEmail.ts';
import { loadJob } from '../jobs/loadJobs.ts';
import { renderInvoicePdf } from './renderInvoicePdf.ts';
import { markInvoice } from './service.ts';
import { invoices, type InvoiceRow } from './tables.ts';

/** Unlike the PDF, the message counts the payments made since issue: `paid` is their current sum. */
async function createMessage(
  invoice: InvoiceRow,
  paid: Big,
  shopName: string,
): Promise<ClientMessage> {
  const { currency } = invoice;
  const { total } = calculateTotals(invoice, currency);
  const isSettled = paid.gte(total);
  const vehicleTitle = getVehicleTitle(invoice.vehicle);
  return {
    subject: `Invoice #${invoice.number} from ${shopName}`,
    heading: `Invoice #${invoice.number}`,
    paragraphs: [
      `Hello ${invoice.billTo.name},`,
      `Thank you for trusting us with your ${vehicleTitle}. Your invoice for the work completed on ${formatDate(invoice.serviceDate)} is attached.`,
      isSettled
        ? 'It is paid in full, so there is nothing more to do.'
        : `Payment is due by ${formatDate(invoice.dueDate)}.`,
    ],
    rows: [
      { label: 'Invoice total', value: formatMoney(total, currency) },
      ...(paid.gt(0) ? [{ label: 'Paid so far', value: formatDeduction(paid, currency) }] : []),
      {
        label: 'Balance due',
        value: formatMoney(isSettled ? '0' : total.minus(paid), currency),
        isEmphasized: true,
      },
    ],
    footnote: invoice.notes || undefined,
    pdf: await renderInvoicePdf(invoice),
  };
}

export async function sendInvoice(
  context: ShopContext,
  id: string,
  email: string | undefined,
): Promise<InvoiceRow> {
  const invoice = await getRow(context, invoices, id);
  if (invoice.voidedAt) throw new Problem(409, 'invoice_void', `Invoice ${id} is void.`);
  const job = await loadJob(context, invoice.jobId);
  const { paid } = calculateJobBalance(job, invoice.currency);
  await sendClientEmail(context, email ?? job.client.email, () =>
    createMessage(invoice, paid, context.shop.name),
  );

  await writeShop(context, async (write) => {
    await markInvoice(write, invoice, { sentAt: write.getNow().toISOString() });
    return id;
  });
  return getRow(context, invoices, id);
}
