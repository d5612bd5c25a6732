import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { toMoneyString } from '@domain/money';
import { getProductIdentityKey } from '@domain/products';
import type { ProductUnit } from '@domain/units';
import type { Product, Shop } from '@/backend/types';
import { createDecimalSchema, dilutionSchema } from '@/components/forms/numberSchemas';
import { allowBlank, createOptionalTextSchema, nameSchema } from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';
import { getChangedFields } from '@/sync/changedFields';
import type { ProductFields } from '@/sync/mutations/inventory';
import {
  checkQuantityRange,
  convertMeasure,
  createMeasureSchema,
  toDisplayMeasure,
  toSizeMeasure,
  type Measure,
} from '../measure/measure.model';

export const PRODUCT_KINDS = ['liquid', 'each'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

export interface ProductFormValues {
  name: string;
  category: string;
  brand: string;
  sku: string;
  kind: ProductKind;
  containerSize: Measure;
  costPerContainer: string;
  qtyOnHand: Measure;
  reorderLevel: Measure;
  defaultDilutionN: string;
}

type ShopSettings = Pick<Shop, 'currency' | 'unitSystem'>;

/** Gives `64` as "64.00", and keeps a cost that has more decimals than the currency. */
export function toCostText(cost: string, currency: string): string {
  const moneyText = toMoneyString(cost, currency);
  return new Big(moneyText).eq(cost) ? moneyText : cost;
}

export function createBlankValues(name: string, { unitSystem }: ShopSettings): ProductFormValues {
  return {
    name,
    category: '',
    brand: '',
    sku: '',
    kind: 'liquid',
    containerSize: { amount: '', unit: unitSystem },
    costPerContainer: '',
    qtyOnHand: { amount: '0', unit: unitSystem },
    reorderLevel: { amount: '0', unit: unitSystem },
    defaultDilutionN: '',
  };
}

export function toFormValues(product: Product, shop: ShopSettings): ProductFormValues {
  return {
    name: product.name,
    category: product.category,
    brand: product.brand ?? '',
    sku: product.sku ?? '',
    kind: product.unit === 'each' ? 'each' : 'liquid',
    containerSize: toSizeMeasure(product, shop.unitSystem),
    costPerContainer: toCostText(product.costPerContainer ?? '0', shop.currency),
    qtyOnHand: toDisplayMeasure(product.qtyOnHand, product.unit, shop.unitSystem),
    reorderLevel: toDisplayMeasure(product.reorderLevel, product.unit, shop.unitSystem),
    defaultDilutionN: product.defaultDilutionN ?? '',
  };
}

/** A liquid keeps the unit that it is stored in. A new one takes the system of its size. */
function getStoredUnit(size: Measure | null, original: Product | undefined): ProductUnit {
  if (size?.unit === 'each') return 'each';
  if (original && (size === null || original.unit !== 'each')) return original.unit;
  return size?.unit === 'ml' || size?.unit === 'L' ? 'ml' : 'oz';
}

function checkIdentity(
  context: z.RefinementCtx,
  fields: Pick<Product, 'sku' | 'name'>,
  otherProducts: readonly Product[],
): void {
  const identityKey = getProductIdentityKey(fields);
  const duplicate = otherProducts.find((other) => getProductIdentityKey(other) === identityKey);
  if (!duplicate) return;
  const message =
    fields.sku === null
      ? i18n.t('inventory:editor.duplicateName')
      : i18n.t('inventory:editor.duplicateSku', { name: duplicate.name });
  context.addIssue({ code: 'custom', path: [fields.sku === null ? 'name' : 'sku'], message });
}

/** `original` is the product when the form opened. An untouched amount keeps its stored value. */
export function createProductSchema(
  original: Product | undefined,
  activeProducts: readonly Product[],
  shop: ShopSettings,
): z.ZodType<ProductFields, ProductFormValues> {
  const initialValues = original && toFormValues(original, shop);
  const optionalNameSchema = createOptionalTextSchema(LIMITS.nameLength);
  return z
    .object({
      name: nameSchema,
      category: optionalNameSchema.transform((category) => category ?? ''),
      brand: optionalNameSchema,
      sku: optionalNameSchema,
      kind: z.enum(PRODUCT_KINDS),
      containerSize: createMeasureSchema(initialValues?.containerSize ?? null, {
        isPositive: true,
      }),
      costPerContainer: createDecimalSchema(),
      qtyOnHand: createMeasureSchema(initialValues?.qtyOnHand ?? null),
      reorderLevel: createMeasureSchema(initialValues?.reorderLevel ?? null),
      defaultDilutionN: allowBlank(dilutionSchema),
    })
    .transform(({ kind: _kind, ...values }, context) => {
      const unit = getStoredUnit(values.containerSize, original);

      function getQuantity(field: 'containerSize' | 'qtyOnHand' | 'reorderLevel', size: string) {
        const measure = values[field];
        if (measure === null) return original?.[field] ?? '0';
        const quantity = convertMeasure(measure, { unit, containerSize: size });
        checkQuantityRange(context, field, quantity, { isPositive: field === 'containerSize' });
        return quantity;
      }

      const containerSize = getQuantity('containerSize', '1');
      const otherProducts = activeProducts.filter(({ id }) => id !== original?.id);
      checkIdentity(context, values, otherProducts);
      return {
        ...values,
        unit,
        containerSize,
        qtyOnHand: getQuantity('qtyOnHand', containerSize),
        reorderLevel: getQuantity('reorderLevel', containerSize),
      };
    });
}

/** Returns the edited fields. A new unit comes with all three amounts, as the API requires. */
export function getProductChanges(
  original: Product,
  fields: ProductFields,
): Partial<ProductFields> {
  const changes = getChangedFields(original, fields);
  const { containerSize, qtyOnHand, reorderLevel } = fields;
  return changes.unit ? { ...changes, containerSize, qtyOnHand, reorderLevel } : changes;
}
