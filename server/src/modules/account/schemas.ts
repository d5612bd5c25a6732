import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { nameInput } from '../../http/inputSchemas.ts';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';
import { MEMBERSHIP_STATUSES } from '../team/tables.ts';

const userSchema = z
  .object({
    id: idOutput,
    email: z.string(),
    displayName: z.string(),
    hasPassword: z.boolean(),
    isClubMember: z.boolean(),
    createdAt: instantOutput,
  })
  .meta({ id: 'User' });

const membershipSchema = z
  .object({
    shopId: idOutput,
    shopName: z.string(),
    role: z.enum(ROLES),
    status: z.enum(MEMBERSHIP_STATUSES),
  })
  .meta({ id: 'Membership' });

const closedShopSchema = z
  .object({ shopId: idOutput, shopName: z.string(), purgeAt: instantOutput })
  .meta({ id: 'ClosedShop' });

export const accountSchema = z
  .object({
    user: userSchema,
    memberships: z.array(membershipSchema),
    closedShops: z
      .array(closedShopSchema)
      .describe('The shops that the user owns and whose deletion can still be cancelled.'),
  })
  .meta({ id: 'Account' });

export const userPatchSchema = z.object({ displayName: nameInput }).meta({ id: 'UserPatch' });

export type Account = z.infer<typeof accountSchema>;
