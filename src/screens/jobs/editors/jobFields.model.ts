import { z } from 'zod';
import type { EstimateLine } from '@domain/estimates';
import { LIMITS } from '@domain/limits';
import { createOptionalTextSchema } from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';

export const linesSchema = z
  .array(z.custom<EstimateLine>())
  .min(1, i18n.t('jobs:form.linesRequired'));

export const addressSchema = createOptionalTextSchema(LIMITS.addressLength);

export const notesSchema = createOptionalTextSchema().transform((notes) => notes ?? '');
