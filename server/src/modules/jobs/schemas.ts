import { z } from 'zod';
import { JOB_STATUSES } from '../../domain/jobs.ts';
import { LIMITS } from '../../domain/limits.ts';
import { markFinancial } from '../../http/financialFields.ts';
import {
  createNullableTextInput,
  decimalInput,
  freeTextInput,
  idInput,
  instantInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, instantOutput, recordFields } from '../../http/outputSchemas.ts';
import { clientContactSchema } from '../clients/schemas.ts';
import { commentSchema } from '../comments/schemas.ts';
import { inspectionSchema } from '../inspections/schemas.ts';
import { invoiceSchema } from '../invoices/schemas.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { jobPhotoSchema } from '../photos/schemas.ts';
import { lineInput, linesInput } from '../services/lines.ts';
import { recipeLineSchema } from '../services/schemas.ts';
import { sopStepSchema } from '../sops/schemas.ts';
import { vehicleDescriptionSchema } from '../vehicles/schemas.ts';
import { jobLineSnapshotSchema, jobSnapshotSchema } from './snapshot.ts';

const jobLineSchema = z.object({
  id: idOutput,
  serviceItemId: idOutput.nullable(),
  description: z.string(),
  qty: z.int(),
  unitPrice: markFinancial(decimalOutput),
  durationMin: z.int(),
  recipeLines: z.array(recipeLineSchema),
  sopId: idOutput.nullable(),
});

const jobUsageSchema = z.object({
  productId: idOutput,
  concentratePlanned: decimalOutput,
  concentrateUsed: decimalOutput,
  isEdited: z.boolean(),
  unitCost: markFinancial(decimalOutput),
});

export const jobSchema = z
  .object({
    ...recordFields,
    estimateId: idOutput.nullable(),
    clientId: idOutput,
    vehicleId: idOutput,
    assigneeId: idOutput.nullable(),
    status: z.enum(JOB_STATUSES),
    scheduledAt: instantOutput,
    startedAt: instantOutput.nullable(),
    completedAt: instantOutput.nullable(),
    cancelledAt: instantOutput.nullable(),
    address: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    notes: z.string(),
    discount: markFinancial(decimalOutput),
    taxRate: markFinancial(decimalOutput),
    laborRate: markFinancial(decimalOutput.nullable()),
    client: clientContactSchema,
    vehicle: vehicleDescriptionSchema,
    lines: z.array(jobLineSchema),
    sops: z.array(z.object({ id: idOutput, title: z.string(), steps: z.array(sopStepSchema) })),
    usages: z.array(jobUsageSchema),
    stepChecks: z.array(z.object({ sopStepId: idOutput, doneBy: idOutput, doneAt: instantOutput })),
    photos: z.array(jobPhotoSchema),
    comments: z.array(commentSchema),
    inspection: inspectionSchema.nullable(),
    payments: markFinancial(z.array(paymentSchema)),
    invoices: markFinancial(z.array(invoiceSchema)),
  })
  .meta({ id: 'Job' });

/** All that a former assignee gets for a retry of their earlier Start or Complete. */
export const jobStateSchema = jobSchema.pick({ id: true, status: true }).meta({ id: 'JobState' });

const jobFields = {
  scheduledAt: instantInput,
  assigneeId: idInput.nullable(),
  address: createNullableTextInput(LIMITS.addressLength),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  notes: freeTextInput,
  discount: decimalInput,
};

function hasWholePin({ lat, lng }: { lat?: number | null; lng?: number | null }): boolean {
  return typeof lat === typeof lng;
}

const WHOLE_PIN_ERROR = { path: ['lat'], message: 'lat and lng must be given together' };

export const newJobSchema = z
  .object({
    ...jobFields,
    id: idInput.optional(),
    clientId: idInput,
    vehicleId: idInput,
    lines: linesInput,
    snapshot: jobSnapshotSchema.optional(),
    assigneeId: jobFields.assigneeId.default(null),
    address: jobFields.address.default(null),
    lat: jobFields.lat.default(null),
    lng: jobFields.lng.default(null),
    notes: jobFields.notes.default(''),
    discount: jobFields.discount.default('0'),
  })
  .refine(hasWholePin, WHOLE_PIN_ERROR)
  .meta({ id: 'NewJob' });

export const jobPatchSchema = z
  .object(jobFields)
  .partial()
  .refine(hasWholePin, WHOLE_PIN_ERROR)
  .meta({ id: 'JobPatch' });

export const jobLineEditSchema = lineInput
  .extend({ snapshot: jobLineSnapshotSchema.optional() })
  .meta({ id: 'JobLineEdit' });

export type Job = z.infer<typeof jobSchema>;
export type JobState = z.infer<typeof jobStateSchema>;
export type NewJob = z.infer<typeof newJobSchema>;
export type JobPatch = z.infer<typeof jobPatchSchema>;
export type JobLineEdit = z.infer<typeof jobLineEditSchema>;
