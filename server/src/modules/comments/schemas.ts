import { z } from 'zod';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const commentSchema = z
  .object({ id: idOutput, userId: idOutput, text: z.string(), at: instantOutput })
  .meta({ id: 'Comment' });
