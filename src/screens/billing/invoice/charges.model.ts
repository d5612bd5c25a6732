import type Big from 'big.js';
import { z } from 'zod';
import { applyJobCharges, type JobCharges } from '@domain/invoices';
import { toMoneyString } from '@domain/money';
import { calculateTotals } from '@domain/totals';
import type { Job } from '@/backend/types';
import { createMoneySchema } from '@/components/forms/numberSchemas';
import type { Formatter } from '@/i18n/formatter';
import {
  discountInputSchema,
  toDiscountInput,
  transformDiscount,
  type DiscountInput,
} from '@/screens/estimates/discount.model';
import { taxRateSchema, toTaxRateText } from '@/screens/estimates/taxRate.model';

type LinePrices = JobCharges['linePrices'];

interface ChargesFormValues {
  linePrices: LinePrices;
  discount: DiscountInput;
  taxRate: string;
}

export function toChargesForm(job: Job, currency: string): ChargesFormValues {
  return {
    linePrices: job.lines.map(({ id, unitPrice = '0' }) => ({
      lineId: id,
      unitPrice: toMoneyString(unitPrice, currency),
    })),
    discount: toDiscountInput(calculateTotals(job, currency).discount.toFixed()),
    taxRate: toTaxRateText(job.taxRate ?? '0'),
  };
}

/** Returns the job's subtotal at the typed `linePrices`. An invalid price counts as 0. */
export function calculateSubtotal(job: Job, linePrices: LinePrices, currency: string): Big {
  const validPrices = linePrices.map(({ lineId, unitPrice }) => ({
    lineId,
    unitPrice: createMoneySchema(currency).safeParse(unitPrice).data ?? '0',
  }));
  const charges = { linePrices: validPrices, discount: '0', taxRate: '0' };
  return calculateTotals(applyJobCharges(job.lines, charges), currency).subtotal;
}

export function createChargesSchema(
  job: Job,
  format: Formatter,
): z.ZodType<JobCharges, ChargesFormValues> {
  const { currency } = format.settings;
  return z
    .object({
      linePrices: z.array(z.object({ lineId: z.string(), unitPrice: createMoneySchema(currency) })),
      discount: discountInputSchema,
      taxRate: taxRateSchema,
    })
    .transform((values, context) => {
      const subtotal = calculateSubtotal(job, values.linePrices, currency);
      return { ...values, discount: transformDiscount(values.discount, subtotal, format, context) };
    });
}
