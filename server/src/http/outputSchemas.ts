import { z } from 'zod';

// Responses are parsed to strip undeclared fields. These schemas state formats without checking them.
export const idOutput = z.string().meta({ format: 'uuid' });
export const decimalOutput = z.string().meta({ format: 'decimal' });
export const dateOutput = z.string().meta({ format: 'date' });
export const instantOutput = z.string().meta({ format: 'date-time' });

export const recordFields = {
  id: idOutput,
  shopId: idOutput,
  createdAt: instantOutput,
  updatedAt: instantOutput,
  archivedAt: instantOutput.nullable(),
};

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const problemSchema = z
  .looseObject({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    remainingAttempts: z.int().optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });
