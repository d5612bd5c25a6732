import { LIMITS } from '@domain/limits';
import { createOptionalTextSchema } from '@/components/forms/textSchemas';

export const addressSchema = createOptionalTextSchema(LIMITS.addressLength);

export const notesSchema = createOptionalTextSchema().transform((notes) => notes ?? '');
