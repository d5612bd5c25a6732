import { and, eq, max } from 'drizzle-orm';
import type { ShopContext, Write } from '../../context.ts';
import { isLatestEdit } from '../../db/fieldEdits.ts';
import { getRow, insertRow, updateRecord } from '../../db/records.ts';
import { createRow, editRow, writeShop } from '../../db/writeShop.ts';
import { addDaysToDate, getLocalDate } from '../../domain/dates.ts';
import {
  applyJobCharges,
  findActiveInvoice,
  type InvoiceParty,
  type JobCharges,
} from '../../domain/invoices.ts';
import { calculateJobBalance } from '../../domain/payments.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { clients } from '../clients/tables.ts';
import { loadJob } from '../jobs/loadJobs.ts';
import type { Job } from '../jobs/schemas.ts';
import { jobs } from '../jobs/tables.ts';
import type { NewInvoice } from './schemas.ts';
import { invoices, type InvoiceRow } from './tables.ts';

/** Returns a completed job that has no active invoice, or throws a 409 problem. */
async function loadUninvoicedJob(write: Write, id: string): Promise<Job & { completedAt: string }> {
  const job = await loadJob(write, id);
  if (job.completedAt === null) {
    throw new Problem(409, 'job_not_completed', `Job ${id} is ${job.status}.`);
  }
  const invoice = findActiveInvoice(job.invoices);
  if (invoice) {
    throw new Problem(409, 'job_invoiced', `Job ${id} has the active invoice ${invoice.id}.`);
  }
  return { ...job, completedAt: job.completedAt };
}

/** Has no gaps, because the write holds the shop's lock and no invoice is ever deleted. */
async function getNextInvoiceNumber({ db, shop }: Write): Promise<number> {
  const [row] = await db
    .select({ lastNumber: max(invoices.number) })
    .from(invoices)
    .where(eq(invoices.shopId, shop.id));
  return (row?.lastNumber ?? 0) + 1;
}

function toParty({ name, email, phone, address }: InvoiceParty): InvoiceParty {
  return { name, email, phone, address };
}

export function issueInvoice(
  context: ShopContext,
  jobId: string,
  input: NewInvoice,
): Promise<InvoiceRow> {
  return createRow(context, invoices, async (write) => {
    const { shop } = write;
    const job = await loadUninvoicedJob(write, jobId);
    const id = input.id ?? write.createId();
    // The server's time, not the edit's, keeps the dates in the order of the numbers.
    const issuedAt = write.getNow().toISOString();
    const issueDate = getLocalDate(issuedAt, shop.timeZone);
    const { year, make, model, color, plate } = job.vehicle;
    await insertRow(write, invoices, {
      id,
      jobId,
      number: await getNextInvoiceNumber(write),
      issuedAt,
      issueDate,
      dueDate: addDaysToDate(issueDate, input.paymentTermDays),
      serviceDate: getLocalDate(job.completedAt, shop.timeZone),
      seller: toParty(shop),
      billTo: toParty(await getRow(write, clients, job.clientId)),
      vehicle: { year, make, model, color, plate },
      currency: shop.currency,
      lines: job.lines.map(({ description, qty, unitPrice = '0' }) => ({
        description,
        qty,
        unitPrice,
      })),
      discount: job.discount ?? '0',
      taxRate: job.taxRate ?? '0',
      amountPaid: calculateJobBalance(job, shop.currency).paid.toFixed(),
      notes: input.notes,
    });
    await updateRecord(write, jobs, jobId);
    await recordClientActivity(write, 'job.invoiced', job);
    return id;
  });
}

/** Sets one of the two fields that change after issue, and stamps the invoice's job for sync. */
export async function markInvoice(
  write: Write,
  invoice: InvoiceRow,
  mark: { sentAt: string } | { voidedAt: string },
): Promise<void> {
  await write.db
    .update(invoices)
    .set(mark)
    .where(and(eq(invoices.shopId, write.shop.id), eq(invoices.id, invoice.id)));
  await updateRecord(write, jobs, invoice.jobId);
}

export function voidInvoice(context: ShopContext, id: string): Promise<InvoiceRow> {
  return editRow(context, invoices, id, async (write, invoice) => {
    if (invoice.voidedAt) return;
    await markInvoice(write, invoice, { voidedAt: write.editedAt });
    const job = await getRow(write, jobs, invoice.jobId);
    await recordClientActivity(write, 'job.invoice_voided', job);
  });
}

export async function correctJobCharges(
  context: ShopContext,
  jobId: string,
  charges: JobCharges,
): Promise<Job> {
  await writeShop(context, async (write) => {
    await loadUninvoicedJob(write, jobId);
    const job = await getRow(write, jobs, jobId);
    const unknownPrice = charges.linePrices.find(
      ({ lineId }) => !job.lines.some((line) => line.id === lineId),
    );
    if (unknownPrice) {
      throw new Problem(404, 'not_found', `Job ${jobId} has no line ${unknownPrice.lineId}.`);
    }
    if (!isLatestEdit(job.fieldEditedAt, 'charges', write.editedAt)) return jobId;
    await updateRecord(write, jobs, jobId, {
      ...applyJobCharges(job.lines, charges),
      fieldEditedAt: { ...job.fieldEditedAt, charges: write.editedAt },
    });
    return jobId;
  });
  return loadJob(context, jobId);
}
