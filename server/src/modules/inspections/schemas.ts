import { z } from 'zod';
import {
  DAMAGE_KINDS,
  INSPECTION_LIMITS,
  isSignatureDrawn,
  SIGNATURE_SIZE,
} from '../../domain/inspections.ts';
import type { Point } from '../../domain/vehicleAreas.ts';
import { OUTLINE_SIZE } from '../../domain/vehicleOutline.ts';
import {
  createItemsInput,
  freeTextInput,
  idInput,
  nameInput,
  stringInput,
} from '../../http/inputSchemas.ts';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';

const pointSchema = z.object({ x: z.int(), y: z.int() });

const damageMarkSchema = z.object({
  id: idOutput,
  ...pointSchema.shape,
  kind: z.enum(DAMAGE_KINDS),
  note: z.string(),
  photoKeys: z.array(z.string()),
});

export const inspectionSchema = z
  .object({
    marks: z.array(damageMarkSchema),
    notes: z.string(),
    signerName: z.string().nullable(),
    signature: z.array(z.array(pointSchema)).nullable(),
    signedAt: instantOutput.nullable(),
    emailedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Inspection' });

function createPointFields(size: { width: number; height: number }): Record<keyof Point, z.ZodInt> {
  return { x: z.int().min(0).max(size.width), y: z.int().min(0).max(size.height) };
}

const damageMarkInput = z.object({
  id: idInput.optional(),
  ...createPointFields(OUTLINE_SIZE),
  kind: z.enum(DAMAGE_KINDS),
  note: stringInput.max(INSPECTION_LIMITS.markNoteLength).default(''),
  photoKeys: z.array(idInput).max(INSPECTION_LIMITS.photosPerMark).default([]),
});

const signatureInput = z
  .array(z.array(z.object(createPointFields(SIGNATURE_SIZE))).min(1))
  .refine((signature) => signature.flat().length <= INSPECTION_LIMITS.signaturePointCount, {
    message: `Must have at most ${INSPECTION_LIMITS.signaturePointCount} points`,
    params: { limitCode: 'signature_too_long' },
  })
  .refine(isSignatureDrawn, 'Must contain a drawn line');

const draftFields = {
  marks: createItemsInput(damageMarkInput, INSPECTION_LIMITS.markCount, 'too_many_marks'),
  notes: freeTextInput.default(''),
};

export const inspectionDraftSchema = z.object(draftFields).meta({ id: 'InspectionDraft' });

export const signedInspectionSchema = z
  .object({ ...draftFields, signerName: nameInput, signature: signatureInput })
  .meta({ id: 'SignedInspection' });

export type InspectionDraft = z.infer<typeof inspectionDraftSchema>;
export type SignedInspection = z.infer<typeof signedInspectionSchema>;
