import { z } from 'zod';
import { PAYMENT_METHODS } from '../../domain/payments.ts';
import {
  createNullableTextInput,
  idInput,
  instantInput,
  positiveDecimalInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const paymentSchema = z
  .object({
    id: idOutput,
    amount: decimalOutput,
    method: z.enum(PAYMENT_METHODS),
    reference: z.string().nullable(),
    paidAt: instantOutput,
    voidedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Payment' });

export const newPaymentSchema = z
  .object({
    id: idInput.optional(),
    amount: positiveDecimalInput,
    method: z.enum(PAYMENT_METHODS),
    reference: createNullableTextInput().default(null),
    paidAt: instantInput
      .optional()
      .describe('Defaults to the time of the edit, and is capped at it.'),
  })
  .meta({ id: 'NewPayment' });

export type NewPayment = z.infer<typeof newPaymentSchema>;
