import { z } from 'zod';
import { decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const paymentSchema = z
  .object({
    id: idOutput,
    amount: decimalOutput,
    paidAt: instantOutput,
    voidedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Payment' });
