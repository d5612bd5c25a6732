import { and, eq } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { getRow, insertRow, updateRecord } from '../../db/records.ts';
import { createRow, editRow } from '../../db/writeShop.ts';
import { roundMoney } from '../../domain/money.ts';
import { Problem } from '../../http/problem.ts';
import { recordClientActivity } from '../clients/service.ts';
import { clients } from '../clients/tables.ts';
import { jobs } from '../jobs/tables.ts';
import type { NewPayment } from './schemas.ts';
import { payments, type PaymentRow } from './tables.ts';

function assertWholeMinorUnits(amount: string, currency: string): void {
  if (!roundMoney(amount, currency).eq(amount)) {
    const detail = `amount ${amount} has more decimals than the minor unit of ${currency}.`;
    throw new Problem(422, 'amount_too_precise', detail);
  }
}

/**
 * Accepts a payment whatever the job's status or balance: the money has changed hands, perhaps
 * while the phone was offline.
 */
export function recordPayment(
  context: ShopContext,
  jobId: string,
  input: NewPayment,
): Promise<PaymentRow> {
  return createRow(context, payments, async (write) => {
    const job = await getRow(write, jobs, jobId);
    assertWholeMinorUnits(input.amount, write.shop.currency);
    const id = input.id ?? write.createId();
    const paidAt = input.paidAt && input.paidAt < write.editedAt ? input.paidAt : write.editedAt;
    // A reference can name the payer, so it must not outlive the client's erasure.
    const { erasedAt } = await getRow(write, clients, job.clientId);
    const reference = erasedAt ? null : input.reference;
    await insertRow(write, payments, { ...input, id, jobId, paidAt, reference });
    await updateRecord(write, jobs, jobId);
    await recordClientActivity(write, 'job.payment_recorded', job);
    return id;
  });
}

export function voidPayment(context: ShopContext, id: string): Promise<PaymentRow> {
  return editRow(context, payments, id, async (write, payment) => {
    if (payment.voidedAt) return;
    await write.db
      .update(payments)
      .set({ voidedAt: write.editedAt })
      .where(and(eq(payments.shopId, write.shop.id), eq(payments.id, id)));
    await updateRecord(write, jobs, payment.jobId);
    const job = await getRow(write, jobs, payment.jobId);
    await recordClientActivity(write, 'job.payment_voided', job);
  });
}
