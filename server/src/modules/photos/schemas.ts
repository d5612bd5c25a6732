import { z } from 'zod';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';
import { PHOTO_KINDS } from './tables.ts';

export const jobPhotoSchema = z
  .object({
    id: idOutput,
    storageKey: z.string(),
    kind: z.enum(PHOTO_KINDS),
    userId: idOutput.nullable(),
    takenAt: instantOutput,
  })
  .meta({ id: 'JobPhoto' });
