import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { PAYMENT_METHODS, type PaymentMethod } from '@domain/payments';
import { createMoneySchema } from '@/components/forms/numberSchemas';
import { createOptionalTextSchema, requiredTextSchema } from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';

export interface PaymentFormValues {
  amount: string;
  method: PaymentMethod;
  date: string;
  reference: string;
}

export type PaymentFields = Omit<PaymentFormValues, 'reference'> & { reference: string | null };

export function createPaymentSchema(
  currency: string,
  today: string,
): z.ZodType<PaymentFields, PaymentFormValues> {
  return z.object({
    amount: createMoneySchema(currency, { isPositive: true }),
    method: z.enum(PAYMENT_METHODS),
    date: requiredTextSchema.refine((date) => date <= today, i18n.t('billing:payment.futureDate')),
    reference: createOptionalTextSchema(LIMITS.nameLength),
  });
}
