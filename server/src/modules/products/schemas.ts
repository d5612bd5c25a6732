import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { PRODUCT_UNITS } from '../../domain/units.ts';
import { markFinancial } from '../../http/financialFields.ts';
import {
  createNullableTextInput,
  decimalInput,
  dilutionInput,
  idInput,
  nameInput,
  positiveDecimalInput,
  stringInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, instantOutput, recordFields } from '../../http/outputSchemas.ts';

export const productSchema = z
  .object({
    ...recordFields,
    sku: z.string().nullable(),
    name: z.string(),
    category: z.string(),
    brand: z.string().nullable(),
    containerSize: decimalOutput,
    unit: z.enum(PRODUCT_UNITS),
    costPerContainer: markFinancial(decimalOutput),
    reorderLevel: decimalOutput,
    defaultDilutionN: decimalOutput.nullable(),
    qtyOnHand: decimalOutput,
    qtyReserved: decimalOutput,
    needsRecount: z.boolean(),
    lastCountedAt: instantOutput.nullable(),
    isUnitLocked: z.boolean().describe('True once a recipe or a job has used the product.'),
  })
  .meta({ id: 'Product' });

export const expectedUnitInput = z
  .enum(PRODUCT_UNITS)
  .optional()
  .describe("The unit that the amount was entered in. Another than the product's is a 409.");

const productFields = {
  sku: createNullableTextInput(),
  name: nameInput,
  category: stringInput.max(LIMITS.nameLength),
  brand: createNullableTextInput(),
  containerSize: positiveDecimalInput,
  unit: z.enum(PRODUCT_UNITS),
  costPerContainer: decimalInput,
  qtyOnHand: decimalInput,
  reorderLevel: decimalInput,
  defaultDilutionN: dilutionInput.nullable(),
};

export const newProductSchema = z
  .object({
    ...productFields,
    id: idInput.optional(),
    sku: productFields.sku.default(null),
    category: productFields.category.default(''),
    brand: productFields.brand.default(null),
    qtyOnHand: productFields.qtyOnHand.default('0'),
    reorderLevel: productFields.reorderLevel.default('0'),
    defaultDilutionN: productFields.defaultDilutionN.default(null),
  })
  .meta({ id: 'NewProduct' });

export const productPatchSchema = z
  .object(productFields)
  .partial()
  .meta({ id: 'ProductPatch', description: '`qtyOnHand` records a stock count.' });

export type NewProduct = z.infer<typeof newProductSchema>;
export type ProductPatch = z.infer<typeof productPatchSchema>;
