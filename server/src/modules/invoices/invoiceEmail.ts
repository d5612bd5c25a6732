import type Big from 'big.js';
import type { ShopContext } from '../../context.ts';
import { getRow } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { calculateJobBalance } from '../../domain/payments.ts';
import { calculateTotals } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { Problem } from '../../http/problem.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { renderEmail, type EmailContent } from '../../mail/renderEmail.ts';
import { formatDate, formatDeduction, formatMoney } from '../../pdf/formats.ts';
import { loadJob } from '../jobs/loadJobs.ts';
import { renderInvoicePdf } from './invoicePdf.ts';
import { markInvoice } from './service.ts';
import { invoices, type InvoiceRow } from './tables.ts';

const EMAILS_PER_SHOP: RateLimit = {
  name: 'invoice_email',
  requestCount: 100,
  durationSeconds: 3600,
};

/** Unlike the PDF, the message counts the payments made since issue: `paid` is their current sum. */
function describeInvoice(invoice: InvoiceRow, paid: Big): Omit<EmailContent, 'to' | 'subject'> {
  const { currency } = invoice;
  const { total } = calculateTotals(invoice, currency);
  const isSettled = paid.gte(total);
  const vehicleTitle = getVehicleTitle(invoice.vehicle);
  return {
    heading: `Invoice #${invoice.number}`,
    paragraphs: [
      `Hi ${invoice.billTo.name},`,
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
  };
}

export async function sendInvoice(
  context: ShopContext,
  id: string,
  email: string | undefined,
): Promise<InvoiceRow> {
  const { shop } = context;
  const invoice = await getRow(context, invoices, id);
  if (invoice.voidedAt) throw new Problem(409, 'invoice_void', `Invoice ${id} is void.`);
  const job = await loadJob(context, invoice.jobId);
  const to = email ?? job.client.email;
  if (!to) {
    throw new Problem(422, 'client_email_missing', `Client ${job.clientId} has no email address.`);
  }
  await enforceRateLimit(context, EMAILS_PER_SHOP, shop.id);

  const { paid } = calculateJobBalance(job, invoice.currency);
  const subject = `Invoice #${invoice.number} from ${shop.name}`;
  const { fileName, content } = await renderInvoicePdf(invoice);
  await context.mailer.sendEmail({
    ...renderEmail({ ...describeInvoice(invoice, paid), to, subject, shop }),
    attachments: [{ filename: fileName, content, contentType: 'application/pdf' }],
  });

  await writeShop(context, async (write) => {
    await markInvoice(write, invoice, { sentAt: write.getNow().toISOString() });
    return id;
  });
  return getRow(context, invoices, id);
}
