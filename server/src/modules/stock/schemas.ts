import { z } from 'zod';
import { MOVEMENT_REASONS } from '../../domain/stock.ts';
import { PRODUCT_UNITS } from '../../domain/units.ts';
import {
  decimalInput,
  idInput,
  positiveDecimalInput,
  signedDecimalInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';
import { expectedUnitInput } from '../products/schemas.ts';

export const stockMovementSchema = z
  .object({
    id: idOutput,
    productId: idOutput,
    delta: decimalOutput,
    unit: z.enum(PRODUCT_UNITS),
    reason: z.enum(MOVEMENT_REASONS),
    countedQty: decimalOutput.nullable(),
    jobId: idOutput.nullable(),
    userId: idOutput.nullable(),
    at: instantOutput,
  })
  .meta({ id: 'StockMovement' });

const movementFields = { id: idInput.optional(), productId: idInput, unit: expectedUnitInput };

export const newStockMovementSchema = z
  .discriminatedUnion('reason', [
    z.strictObject({
      ...movementFields,
      reason: z.literal('restock'),
      delta: positiveDecimalInput,
      costPerContainer: decimalInput.optional().describe("Also sets the product's cost."),
    }),
    z
      .strictObject({
        ...movementFields,
        reason: z.literal('adjust'),
        countedQty: decimalInput.optional().describe('A count. Give either this or `delta`.'),
        delta: signedDecimalInput.refine((delta) => delta !== '0', 'Must not be 0').optional(),
      })
      .refine(({ countedQty, delta }) => (countedQty === undefined) !== (delta === undefined), {
        path: ['countedQty'],
        message: 'Exactly one of countedQty and delta is required',
      }),
  ])
  .meta({ id: 'NewStockMovement' });

export type NewStockMovement = z.infer<typeof newStockMovementSchema>;
