import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  createItemsInput,
  durationMinInput,
  freeTextInput,
  idInput,
  nameInput,
  stringInput,
} from '../../http/inputSchemas.ts';
import { idOutput, recordFields } from '../../http/outputSchemas.ts';

export const sopStepSchema = z
  .object({
    id: idOutput,
    text: z.string(),
    photoKey: z.string().nullable(),
    minutes: z.int().nullable(),
  })
  .meta({ id: 'SopStep' });

export const sopSchema = z
  .object({
    ...recordFields,
    title: z.string(),
    category: z.string(),
    steps: z.array(sopStepSchema).describe('In the order of work.'),
  })
  .meta({ id: 'Sop' });

export const stepInput = z.object({
  id: idInput.optional(),
  text: freeTextInput.min(1),
  photoKey: idInput.nullable().default(null),
  minutes: durationMinInput.nullable().default(null),
});

const sopFields = {
  title: nameInput,
  category: stringInput.max(LIMITS.nameLength),
  steps: createItemsInput(stepInput, LIMITS.stepCount, 'too_many_steps'),
};

export const newSopSchema = z
  .object({
    ...sopFields,
    id: idInput.optional(),
    category: sopFields.category.default(''),
    steps: sopFields.steps.default([]),
  })
  .meta({ id: 'NewSop' });

export const sopPatchSchema = z.object(sopFields).partial().meta({ id: 'SopPatch' });

export type NewSop = z.infer<typeof newSopSchema>;
export type SopPatch = z.infer<typeof sopPatchSchema>;
