import { applyJobCharges, type JobCharges } from '@domain/invoices';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import { changeJob, getJobName } from './jobChanges';
import { formatContent, type New } from './recordEdits';

/** Without `paidAt`, the payment is dated by the edit. */
export type NewPayment = New<Pick<Schemas['Payment'], 'amount' | 'method' | 'reference'>> & {
  paidAt?: string;
};

function withVoided<Item extends { id: string; voidedAt: string | null }>(
  items: Item[] | undefined,
  id: string,
  editedAt: string,
): Item[] | undefined {
  return items?.map((item) =>
    item.id === id ? { ...item, voidedAt: item.voidedAt ?? editedAt } : item,
  );
}

export const billingMutations = {
  recordPayment: defineMutation<{ jobId: string; payment: NewPayment }>({
    createRequest: ({ jobId: id, payment }) =>
      createRequest('post', '/jobs/{id}/payments', { params: { id }, body: payment }),
    apply: ({ jobId, payment }, context) =>
      changeJob(jobId, context, ({ payments = [] }) => {
        // A pull can bring the payment before its acknowledgement arrives.
        if (payments.some(({ id }) => id === payment.id)) return null;
        const paidAt = payment.paidAt ?? context.editedAt;
        const allPayments = [...payments, { ...payment, paidAt, voidedAt: null }];
        return {
          payments: allPayments.sort((a, b) => Date.parse(a.paidAt) - Date.parse(b.paidAt)),
        };
      }),
    describe: ({ jobId, payment }, context) => ({
      title: i18n.t('billing:mutations.recordPayment', getJobName(jobId, context)),
      content: formatContent({
        amount: `${payment.amount} ${context.shop.currency}`,
        method: i18n.t(`billing:methods.${payment.method}`),
        reference: payment.reference,
      }),
    }),
    getCreatedIds: ({ payment }) => [payment.id],
  }),

  voidPayment: defineMutation<{ jobId: string; paymentId: string }>({
    createRequest: ({ paymentId: id }) =>
      createRequest('post', '/payments/{id}/void', { params: { id } }),
    apply: ({ jobId, paymentId }, context) =>
      changeJob(jobId, context, (job) => ({
        payments: withVoided(job.payments, paymentId, context.editedAt),
      })),
    describe: ({ jobId }, context) => ({
      title: i18n.t('billing:mutations.voidPayment', getJobName(jobId, context)),
    }),
  }),

  voidInvoice: defineMutation<{ jobId: string; invoiceId: string }>({
    createRequest: ({ invoiceId: id }) =>
      createRequest('post', '/invoices/{id}/void', { params: { id } }),
    apply: ({ jobId, invoiceId }, context) =>
      changeJob(jobId, context, (job) => ({
        invoices: withVoided(job.invoices, invoiceId, context.editedAt),
      })),
    describe: ({ jobId }, context) => ({
      title: i18n.t('billing:mutations.voidInvoice', getJobName(jobId, context)),
    }),
  }),

  correctJobCharges: defineMutation<{ jobId: string; charges: JobCharges }>({
    createRequest: ({ jobId: id, charges }) =>
      createRequest('put', '/jobs/{id}/charges', { params: { id }, body: charges }),
    apply: ({ jobId, charges }, context) =>
      changeJob(jobId, context, (job) => applyJobCharges(job.lines, charges)),
    describe: ({ jobId, charges }, context) => ({
      title: i18n.t('billing:mutations.correctJobCharges', getJobName(jobId, context)),
      content: formatContent(charges),
    }),
  }),
};
