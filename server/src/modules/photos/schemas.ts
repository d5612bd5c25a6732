import { z } from 'zod';
import { JOB_PHOTO_KINDS } from '../../domain/photos.ts';
import { idInput } from '../../http/inputSchemas.ts';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';
import type { PhotoImages } from '../../media/normalizePhoto.ts';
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

export const newStepPhotoSchema = z.object({
  id: idInput.optional().describe('Becomes the storage key.'),
  photo: z
    .custom<PhotoImages>((images) => images !== undefined, 'Must be a file')
    .meta({
      type: 'string',
      format: 'binary',
      description: 'JPEG, PNG or WebP, of at most 15 MB and 50 megapixels (5 if progressive).',
    }),
});

export const newJobPhotoSchema = newStepPhotoSchema.extend({
  jobId: idInput,
  kind: z.enum(JOB_PHOTO_KINDS),
});

export const uploadResultSchema = z.object({ storageKey: idOutput }).meta({ id: 'PhotoUpload' });

export const photoParamsSchema = z.object({ key: idInput });

export const photoQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});

export type NewStepPhoto = z.infer<typeof newStepPhotoSchema>;
export type NewJobPhoto = z.infer<typeof newJobPhotoSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
