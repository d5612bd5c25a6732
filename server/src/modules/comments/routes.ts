import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute } from '../../http/route.ts';
import { commentSchema, newCommentSchema } from './schemas.ts';
import { createComment } from './service.ts';

export const commentRoutes = [
  defineRoute({
    method: 'post',
    path: '/jobs/:id/comments',
    summary: 'Comment on a job',
    permission: 'job:work',
    status: 201,
    params: idParamsSchema,
    body: newCommentSchema,
    response: commentSchema,
    handler: ({ context, params, body }) => createComment(context, params.id, body),
  }),
];
