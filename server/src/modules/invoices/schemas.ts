import { z } from 'zod';
import { MAX_PAYMENT_TERM_DAYS } from '../../domain/invoices.ts';
import { LIMITS } from '../../domain/limits.ts';
import {
  decimalInput,
  emailInput,
  freeTextInput,
  idInput,
  percentInput,
} from '../../http/inputSchemas.ts';
import { dateOutput, decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';
import { vehicleDescriptionSchema } from '../vehicles/schemas.ts';

const partySchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});

export const invoiceSchema = z
  .object({
    id: idOutput,
    jobId: idOutput,
    number: z.int(),
    issuedAt: instantOutput,
    issueDate: dateOutput,
    dueDate: dateOutput,
    serviceDate: dateOutput,
    seller: partySchema,
    billTo: partySchema,
    vehicle: vehicleDescriptionSchema.omit({ sizeId: true, notes: true }),
    currency: z.string(),
    lines: z.array(z.object({ description: z.string(), qty: z.int(), unitPrice: decimalOutput })),
    discount: decimalOutput,
    taxRate: decimalOutput,
    amountPaid: decimalOutput.describe("The sum of the job's payments at issue."),
    notes: z.string(),
    sentAt: instantOutput.nullable(),
    voidedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Invoice' });

export const newInvoiceSchema = z
  .object({
    id: idInput.optional(),
    paymentTermDays: z.int().min(0).max(MAX_PAYMENT_TERM_DAYS).default(0),
    notes: freeTextInput.default(''),
  })
  .meta({ id: 'NewInvoice' });

export const invoiceRecipientSchema = z
  .object({ email: emailInput.optional().describe("Defaults to the client's current address.") })
  .meta({ id: 'InvoiceRecipient' });

export const jobChargesSchema = z
  .object({
    linePrices: z
      .array(z.object({ lineId: idInput, unitPrice: decimalInput }))
      .max(LIMITS.lineCount),
    discount: decimalInput,
    taxRate: percentInput,
  })
  .meta({ id: 'JobCharges' });

export type NewInvoice = z.infer<typeof newInvoiceSchema>;
