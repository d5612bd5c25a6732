import { z } from 'zod';
import { MOVEMENT_REASONS } from '../../domain/stock.ts';
import {
  decimalInput,
  idInput,
  positiveDecimalInput,
  signedDecimalInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const stockMovementSchema = z
  .object({
    id: idOutput,
    productId: idOutput,
    delta: decimalOutput,
    reason: z.enum(MOVEMENT_REASONS),
    countedQty: decimalOutput.nullable(),
    jobId: idOutput.nullable(),
    userId: idOutput.nullable(),
    at: instantOutput,
  })
  .meta({ id: 'StockMovement' });

const movementFields = { id: idInput.optional(), productId: idInput };

export const newStockMovementSchema = z
  .union([
    z.strictObject({
      ...movementFields,
      reason: z.literal('restock'),
      delta: positiveDecimalInput,
      costPerContainer: decimalInput.optional().describe("Also sets the product's cost."),
    }),
    z.strictObject({ ...movementFields, reason: z.literal('adjust'), countedQty: decimalInput }),
    z.strictObject({
      ...movementFields,
      reason: z.literal('adjust'),
      delta: signedDecimalInput.refine((delta) => delta !== '0', 'Must not be 0'),
    }),
  ])
  .meta({ id: 'NewStockMovement' });

export type NewStockMovement = z.infer<typeof newStockMovementSchema>;
