import { z } from 'zod';
import { listLogEntries } from '../../db/pages.ts';
import { ACTIVITY_TYPES } from '../../domain/activity.ts';
import { pageQuerySchema } from '../../http/inputSchemas.ts';
import { createPageSchema, idOutput, instantOutput } from '../../http/outputSchemas.ts';
import { defineRoute } from '../../http/route.ts';
import { activities } from './tables.ts';

const activitySchema = z
  .object({
    id: idOutput,
    shopId: idOutput,
    userId: idOutput.nullable(),
    type: z.enum(ACTIVITY_TYPES),
    recordId: idOutput,
    label: z.string(),
    at: instantOutput,
  })
  .meta({ id: 'Activity' });

export const activityRoutes = [
  defineRoute({
    method: 'get',
    path: '/activity',
    summary: 'List who did what, newest first',
    permission: 'shop:read',
    query: pageQuerySchema,
    response: createPageSchema(activitySchema),
    handler: ({ context, query }) => listLogEntries(context, activities, query),
  }),
];
