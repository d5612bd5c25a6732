import { z } from 'zod';

const financialSchemas = new WeakSet<z.core.$ZodType>();
// Many routes share a schema, and each copy of it would stay in memory.
const copiesBySchema = new WeakMap<z.core.$ZodType, z.core.$ZodType>();

/** Marks a response field as a cost, price or margin. Roles without `money:read` never get it. */
export function markFinancial<Schema extends z.ZodType>(schema: Schema): z.ZodOptional<Schema> {
  const financialSchema = schema.optional().describe('Absent for detailers.');
  financialSchemas.add(financialSchema);
  return financialSchema;
}

function copyWithoutFinancialFields(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodArray) return z.array(omitFinancialFields(schema.element));
  if (schema instanceof z.ZodNullable) return z.nullable(omitFinancialFields(schema.unwrap()));
  if (schema instanceof z.ZodOptional) return z.optional(omitFinancialFields(schema.unwrap()));
  if (schema instanceof z.ZodUnion) return z.union(schema.options.map(omitFinancialFields));
  if (!(schema instanceof z.ZodObject)) return schema;

  const fields = Object.entries<z.core.$ZodType>(schema.shape)
    .filter(([, field]) => !financialSchemas.has(field))
    .map(([name, field]) => [name, omitFinancialFields(field)]);
  return z.object(Object.fromEntries(fields));
}

/** Returns `schema` without its financial fields at any depth, so that parsing strips them. */
export function omitFinancialFields(schema: z.core.$ZodType): z.core.$ZodType {
  const copy = copiesBySchema.get(schema) ?? copyWithoutFinancialFields(schema);
  copiesBySchema.set(schema, copy);
  return copy;
}
