import { z } from 'zod';
import { IMPORT_ERROR_CODES, IMPORT_FIELDS, IMPORT_ROW_STATUSES } from '../../domain/imports.ts';
import { PRODUCT_UNITS } from '../../domain/units.ts';
import { decimalOutput, idOutput } from '../../http/outputSchemas.ts';

const fieldChangeSchema = z
  .object({
    field: z.enum(IMPORT_FIELDS),
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
  })
  .meta({ id: 'ImportChange' });

const rowErrorSchema = z
  .object({
    code: z.enum(IMPORT_ERROR_CODES),
    message: z.string(),
    field: z.enum(IMPORT_FIELDS).optional(),
    value: z.string().optional().describe('The text of the cell, up to 200 characters.'),
    limit: z.number().optional(),
    otherLineNumber: z.int().optional(),
  })
  .meta({ id: 'ImportError' });

const previewRowSchema = z
  .object({
    lineNumber: z.int().describe('The line of the file on which the row starts, from 1.'),
    status: z.enum(IMPORT_ROW_STATUSES),
    label: z.string().describe("The product's or client's name."),
    sublabel: z.string().describe('The SKU or the vehicle.'),
    unit: z.enum(PRODUCT_UNITS).optional().describe('The unit of the new quantities.'),
    changes: z.array(fieldChangeSchema),
    errors: z.array(rowErrorSchema),
    staleQuantity: z
      .object({ fileQty: decimalOutput, qtyOnHand: decimalOutput })
      .optional()
      .describe('Set when the quantity is from a recent export or import and stock has moved.'),
  })
  .meta({ id: 'ImportRow' });

const countFields = { newCount: z.int(), updateCount: z.int(), errorCount: z.int() };

export const importPreviewSchema = z
  .object({
    id: idOutput,
    ...countFields,
    ignoredColumns: z.array(z.string()),
    rows: z.array(previewRowSchema),
  })
  .meta({ id: 'ImportPreview' });

export const importSummarySchema = z
  .object({
    id: idOutput,
    ...countFields,
    unchangedCount: z.int().describe('The updates that had no changes.'),
    outdatedLineNumbers: z
      .array(z.int())
      .describe('The errors that were valid in the preview: the shop has changed since.'),
  })
  .meta({ id: 'ImportSummary' });

export const confirmOptionsSchema = z
  .object({
    shouldApplyFileQty: z.boolean().default(false).describe('Applies every `staleQuantity`.'),
  })
  .prefault({});

export const csvBodySchema = z
  .custom<Buffer | undefined>((body) => body === undefined || Buffer.isBuffer(body))
  .transform((body) => body ?? Buffer.alloc(0))
  .meta({ type: 'string', format: 'binary' });

export type FieldChange = z.infer<typeof fieldChangeSchema>;
export type RowError = z.infer<typeof rowErrorSchema>;
export type PreviewRow = z.infer<typeof previewRowSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportSummary = z.infer<typeof importSummarySchema>;
export type ConfirmOptions = z.infer<typeof confirmOptionsSchema>;
