import { z } from 'zod';
import { freeTextInput, idInput } from '../../http/inputSchemas.ts';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const commentSchema = z
  .object({ id: idOutput, userId: idOutput, text: z.string(), at: instantOutput })
  .meta({ id: 'Comment' });

export const newCommentSchema = z
  .object({ id: idInput.optional(), text: freeTextInput.min(1) })
  .meta({ id: 'NewComment' });

export type Comment = z.infer<typeof commentSchema>;
export type NewComment = z.infer<typeof newCommentSchema>;
