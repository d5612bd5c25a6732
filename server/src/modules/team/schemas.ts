import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { STAFF_ROLES } from '../../domain/team.ts';
import { emailInput } from '../../http/inputSchemas.ts';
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

export const invitationSchema = z
  .object({ email: emailInput, role: z.enum(STAFF_ROLES) })
  .meta({ id: 'NewInvitation' });

export type NewInvitation = z.infer<typeof invitationSchema>;
export type Member = z.infer<typeof memberSchema>;
