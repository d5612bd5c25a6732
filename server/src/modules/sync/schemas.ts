import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { idOutput } from '../../http/outputSchemas.ts';
import { clientSchema } from '../clients/schemas.ts';
import { estimateSchema } from '../estimates/schemas.ts';
import { jobSchema } from '../jobs/schemas.ts';
import { productSchema } from '../products/schemas.ts';
import { serviceSchema } from '../services/schemas.ts';
import { shopSchema } from '../shops/schemas.ts';
import { sopSchema } from '../sops/schemas.ts';
import { memberSchema } from '../team/schemas.ts';
import { vehicleSchema } from '../vehicles/schemas.ts';
import { TOMBSTONE_COLLECTIONS } from './tables.ts';

export const syncQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

export const syncPageSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean().describe('The page starts from zero: discard the replica first.'),
    totalCount: z.int().nullable().describe('With `isReset`, the number of records in all pages.'),
    role: z.enum(ROLES),
    tombstones: z
      .array(z.object({ collection: z.enum(TOMBSTONE_COLLECTIONS), id: idOutput }))
      .describe('Apply these before `changes`.'),
    changes: z
      .object({
        shops: z.array(shopSchema),
        members: z.array(memberSchema),
        products: z.array(productSchema),
        sops: z.array(sopSchema),
        services: z.array(serviceSchema),
        clients: z.array(clientSchema),
        vehicles: z.array(vehicleSchema),
        estimates: z.array(estimateSchema),
        jobs: z.array(jobSchema),
      })
      .partial(),
  })
  .meta({ id: 'SyncPage' });

export type SyncQuery = z.infer<typeof syncQuerySchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
