import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { recordFields } from '../../http/outputSchemas.ts';
import { MEMBERSHIP_STATUSES } from './tables.ts';

export const memberSchema = z
  .object({
    ...recordFields,
    role: z.enum(ROLES),
    status: z.enum(MEMBERSHIP_STATUSES),
    email: z.string().nullable(),
    displayName: z.string().nullable(),
  })
  .meta({
    id: 'Member',
    description: '`id` is the user id. `email` and `displayName` are null for a deleted account.',
  });

export type Member = z.infer<typeof memberSchema>;
