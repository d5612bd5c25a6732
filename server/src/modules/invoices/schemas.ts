import { z } from 'zod';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const invoiceSchema = z
  .object({
    id: idOutput,
    number: z.int(),
    issuedAt: instantOutput,
    voidedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Invoice' });
