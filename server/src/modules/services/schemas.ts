import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  createBoundedDecimalInput,
  createItemsInput,
  decimalInput,
  dilutionInput,
  durationMinInput,
  idInput,
  nameInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, recordFields } from '../../http/outputSchemas.ts';

export const recipeLineSchema = z
  .object({ id: idOutput, productId: idOutput, rtuAmount: decimalOutput, dilutionN: decimalOutput })
  .meta({ id: 'RecipeLine' });

export const serviceSchema = z
  .object({
    ...recordFields,
    name: z.string(),
    price: decimalOutput,
    durationMin: z.int(),
    sopId: idOutput.nullable(),
    recipeLines: z.array(recipeLineSchema),
    sizeOverrides: z.array(
      z.object({
        sizeId: z.string(),
        price: decimalOutput.nullable(),
        durationMin: z.int().nullable(),
        usageFactor: decimalOutput.nullable(),
      }),
    ),
    repeatIntervalDays: z.int().nullable(),
  })
  .meta({ id: 'Service' });

export const recipeLineInput = z.object({
  id: idInput.optional(),
  productId: idInput,
  rtuAmount: decimalInput,
  dilutionN: dilutionInput.default('0'),
});

const sizeOverrideInput = z.object({
  sizeId: nameInput,
  price: decimalInput.nullable().default(null),
  durationMin: durationMinInput.nullable().default(null),
  usageFactor: createBoundedDecimalInput(LIMITS.usageFactor).nullable().default(null),
});

const serviceFields = {
  name: nameInput,
  price: decimalInput,
  durationMin: durationMinInput,
  sopId: idInput.nullable(),
  recipeLines: createItemsInput(recipeLineInput, LIMITS.lineCount, 'too_many_lines'),
  sizeOverrides: z
    .array(sizeOverrideInput)
    .max(LIMITS.vehicleSizeCount)
    .refine(
      (overrides) => new Set(overrides.map(({ sizeId }) => sizeId)).size === overrides.length,
      'Must not repeat a sizeId',
    ),
  repeatIntervalDays: z.int().min(1).max(LIMITS.repeatIntervalDays).nullable(),
};

export const newServiceSchema = z
  .object({
    ...serviceFields,
    id: idInput.optional(),
    durationMin: serviceFields.durationMin.default(0),
    sopId: serviceFields.sopId.default(null),
    recipeLines: serviceFields.recipeLines.default([]),
    sizeOverrides: serviceFields.sizeOverrides.default([]),
    repeatIntervalDays: serviceFields.repeatIntervalDays.default(null),
  })
  .meta({ id: 'NewService' });

export const servicePatchSchema = z.object(serviceFields).partial().meta({ id: 'ServicePatch' });

export type NewService = z.infer<typeof newServiceSchema>;
export type ServicePatch = z.infer<typeof servicePatchSchema>;
