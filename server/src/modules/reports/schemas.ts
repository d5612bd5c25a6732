import { z } from 'zod';
import { PRODUCT_UNITS } from '../../domain/units.ts';
import { dateInput } from '../../http/inputSchemas.ts';
import { dateOutput, decimalOutput, idOutput } from '../../http/outputSchemas.ts';

export const periodQuerySchema = z
  .object({
    from: dateInput.describe("The first date, in the shop's time zone."),
    to: dateInput.describe('The last date, which is included.'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Must not be before from' });

export const exportParamsSchema = z.object({
  table: z.enum(['summary', 'jobs', 'invoices', 'payments']),
});

const profitFields = {
  revenue: decimalOutput.describe('After discounts and before tax.'),
  productCost: decimalOutput,
  laborCost: decimalOutput,
  profit: decimalOutput,
};

const totalsFields = { ...profitFields, tax: decimalOutput, jobCount: z.int() };

export const reportSchema = z
  .object({
    currency: z.string(),
    totals: z.object(totalsFields),
    buckets: z.array(z.object({ from: dateOutput, to: dateOutput, ...totalsFields })),
    services: z.array(
      z.object({
        serviceItemId: idOutput.nullable(),
        name: z.string().nullable().describe('Null for the row that holds all custom lines.'),
        qty: z.int(),
        ...profitFields,
      }),
    ),
    products: z.array(
      z.object({
        productId: idOutput,
        name: z.string(),
        unit: z.enum(PRODUCT_UNITS),
        concentrateUsed: decimalOutput,
        cost: decimalOutput,
        jobCount: z.int(),
      }),
    ),
    winRate: z
      .object({
        acceptedCount: z.int(),
        declinedCount: z.int(),
        expiredCount: z.int(),
        awaitingCount: z.int(),
        percent: decimalOutput.nullable(),
      })
      .describe('Of the estimates sent in the period.'),
    stockValue: decimalOutput.describe('As of now, whatever the period.'),
  })
  .meta({ id: 'Report' });

export type Report = z.infer<typeof reportSchema>;
