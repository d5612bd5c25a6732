import { z } from 'zod';
import { applyJobCharges, type JobCharges } from '@domain/invoices';
import { toMoneyString } from '@domain/money';
import { calculateTotals } from '@domain/totals';
import type { Job } from '@/backend/types';
import { createDecimalSchema, createMoneySchema } from '@/components/forms/numberSchemas';
import { allowBlank } from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';

export function toChargesForm(job: Job, currency: string): JobCharges {
  return {
    linePrices: job.lines.map(({ id, unitPrice = '0' }) => ({
      lineId: id,
      unitPrice: toMoneyString(unitPrice, currency),
    })),
    discount: toMoneyString(calculateTotals(job, currency).discount, currency),
    taxRate: job.taxRate ?? '0',
  };
}

export function createChargesSchema(job: Job, currency: string): z.ZodType<JobCharges, JobCharges> {
  return z
    .object({
      linePrices: z.array(z.object({ lineId: z.string(), unitPrice: createMoneySchema(currency) })),
      discount: allowBlank(createMoneySchema(currency)).transform((discount) => discount ?? '0'),
      taxRate: allowBlank(createDecimalSchema({ max: 100 })).transform((taxRate) => taxRate ?? '0'),
    })
    .transform((charges, context) => {
      const { subtotal } = calculateTotals(applyJobCharges(job.lines, charges), currency);
      if (subtotal.gte(charges.discount)) return charges;
      const message = i18n.t('billing:charges.discountTooLarge');
      context.addIssue({ code: 'custom', path: ['discount'], message });
      return z.NEVER;
    });
}
