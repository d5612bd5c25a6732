import { z } from 'zod';
import { ESTIMATE_STATUSES, REPLY_DECISIONS } from '../../domain/estimates.ts';
import {
  dateInput,
  decimalInput,
  freeTextInput,
  idInput,
  instantInput,
  percentInput,
} from '../../http/inputSchemas.ts';
import {
  dateOutput,
  decimalOutput,
  idOutput,
  instantOutput,
  recordFields,
} from '../../http/outputSchemas.ts';
import { jobSnapshotSchema } from '../jobs/snapshot.ts';
import { linesInput } from '../services/lines.ts';

const estimateLineSchema = z
  .object({
    id: idOutput,
    serviceItemId: idOutput.nullable(),
    description: z.string(),
    qty: z.int(),
    unitPrice: decimalOutput,
  })
  .meta({ id: 'EstimateLine' });

export const estimateSchema = z
  .object({
    ...recordFields,
    number: z.int().nullable().describe('Null only on a phone that has not sent the estimate yet.'),
    clientId: idOutput,
    vehicleId: idOutput,
    status: z.enum(ESTIMATE_STATUSES),
    lines: z.array(estimateLineSchema),
    discount: decimalOutput,
    taxRate: decimalOutput,
    notes: z.string(),
    validUntil: dateOutput,
    sentAt: instantOutput.nullable(),
    clientReply: z
      .object({ decision: z.enum(REPLY_DECISIONS), note: z.string(), at: instantOutput })
      .nullable(),
    jobId: idOutput.nullable(),
  })
  .meta({ id: 'Estimate' });

const estimateFields = {
  clientId: idInput,
  vehicleId: idInput,
  lines: linesInput.min(1),
  discount: decimalInput,
  taxRate: percentInput,
  notes: freeTextInput,
  validUntil: dateInput,
};

export const newEstimateSchema = z
  .object({
    ...estimateFields,
    id: idInput.optional(),
    discount: estimateFields.discount.default('0'),
    taxRate: estimateFields.taxRate.optional().describe("Defaults to the shop's."),
    notes: estimateFields.notes.default(''),
    validUntil: estimateFields.validUntil.optional().describe('Defaults to 30 days from today.'),
  })
  .meta({ id: 'NewEstimate' });

export const estimatePatchSchema = z.object(estimateFields).partial().meta({ id: 'EstimatePatch' });

export const acceptanceSchema = z
  .object({
    scheduledAt: instantInput,
    jobId: idInput.optional().describe("Defaults to the estimate's id."),
    terms: z
      .object({
        clientId: idInput,
        vehicleId: idInput,
        discount: decimalInput,
        snapshot: jobSnapshotSchema,
      })
      .optional()
      .describe(
        'What the client accepted on a phone. It replaces edits that the phone had not seen.',
      ),
    assigneeId: idInput.nullable().default(null),
  })
  .meta({ id: 'EstimateAcceptance' });

export type NewEstimate = z.infer<typeof newEstimateSchema>;
export type EstimatePatch = z.infer<typeof estimatePatchSchema>;
export type EstimateAcceptance = z.infer<typeof acceptanceSchema>;
