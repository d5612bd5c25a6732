import Big from 'big.js';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { toQuantityString } from '@domain/decimal';
import { LIMITS } from '@domain/limits';
import type { RecipeLine, SizeOverride } from '@domain/services';
import { convertQuantity, getDisplayUnit, type ProductUnit } from '@domain/units';
import type { Product, Shop } from '@/backend/types';
import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  dilutionSchema,
} from '@/components/forms/numberSchemas';
import { allowBlank, nameSchema } from '@/components/forms/textSchemas';
import type { ServiceFields } from '@/sync/mutations/services';

export interface ServiceFormContext {
  shop: Pick<Shop, 'currency' | 'unitSystem' | 'vehicleSizes'>;
  products: ReadonlyMap<string, Pick<Product, 'unit'>>;
}

export interface RecipeLineValues {
  id: string;
  productId: string;
  /** In the shop's display unit. */
  amount: string;
  dilutionN: string;
  /** The saved `rtuAmount`, kept while `amount` is untouched so that conversion never drifts it. */
  savedAmount: string | null;
}

type SizeValues = Record<keyof SizeOverride, string>;

export interface ServiceValues {
  name: string;
  price: string;
  durationMin: string;
  sopId: string | null;
  repeatIntervalDays: string;
  recipeLines: RecipeLineValues[];
  hasSizes: boolean;
  sizes: SizeValues[];
}

export type ServiceControl = Control<ServiceValues, unknown, ServiceFields>;

const CONVERTED_AMOUNT_DECIMALS = 2;

const durationSchema = createIntegerSchema({ max: LIMITS.durationMin });

function getUnits(
  productId: string,
  { shop, products }: ServiceFormContext,
): { unit: ProductUnit; displayUnit: ProductUnit } {
  const unit = products.get(productId)?.unit ?? shop.unitSystem;
  return { unit, displayUnit: getDisplayUnit(unit, shop.unitSystem) };
}

function toDisplayAmount(
  rtuAmount: string,
  productId: string,
  context: ServiceFormContext,
): string {
  const { unit, displayUnit } = getUnits(productId, context);
  if (unit === displayUnit) return rtuAmount;
  const amount = convertQuantity(rtuAmount, unit, displayUnit);
  return amount.round(CONVERTED_AMOUNT_DECIMALS, Big.roundHalfUp).toFixed();
}

function createRecipeLineSchema(
  context: ServiceFormContext,
): z.ZodType<RecipeLine, RecipeLineValues> {
  return z
    .object({
      id: z.string(),
      productId: z.string(),
      amount: createDecimalSchema(),
      dilutionN: allowBlank(dilutionSchema),
      savedAmount: z.string().nullable(),
    })
    .transform(({ id, productId, amount, dilutionN, savedAmount }) => {
      const { unit, displayUnit } = getUnits(productId, context);
      const isUntouched =
        savedAmount !== null && toDisplayAmount(savedAmount, productId, context) === amount;
      const rtuAmount = isUntouched
        ? savedAmount
        : toQuantityString(convertQuantity(amount, displayUnit, unit));
      return { id, productId, rtuAmount, dilutionN: dilutionN ?? '0' };
    });
}

function createSizeSchema(currency: string): z.ZodType<SizeOverride, SizeValues> {
  return z.object({
    sizeId: z.string(),
    price: allowBlank(createMoneySchema(currency)),
    durationMin: allowBlank(durationSchema),
    usageFactor: allowBlank(createDecimalSchema({ max: LIMITS.usageFactor })),
  });
}

function hasOverride({ price, durationMin, usageFactor }: SizeOverride): boolean {
  return price !== null || durationMin !== null || usageFactor !== null;
}

export function createServiceSchema(
  context: ServiceFormContext,
): z.ZodType<ServiceFields, ServiceValues> {
  const { currency } = context.shop;
  const fieldsSchema = z.object({
    name: nameSchema,
    price: createMoneySchema(currency),
    durationMin: allowBlank(durationSchema).transform((durationMin) => durationMin ?? 0),
    sopId: z.string().nullable(),
    recipeLines: z.array(createRecipeLineSchema(context)),
    repeatIntervalDays: allowBlank(createIntegerSchema({ min: 1, max: LIMITS.repeatIntervalDays })),
    sizes: z.array(createSizeSchema(currency)),
  });
  return z
    .custom<ServiceValues>()
    .transform(({ hasSizes, sizes, ...values }) => ({ ...values, sizes: hasSizes ? sizes : [] }))
    .pipe(fieldsSchema)
    .transform(({ sizes, ...fields }) => ({ ...fields, sizeOverrides: sizes.filter(hasOverride) }));
}

/** An undiluted product leaves the field blank, where it reads "Neat". */
function toDilutionText(dilutionN: string | null): string {
  return dilutionN === null || dilutionN === '0' ? '' : dilutionN;
}

export function createRecipeLineValues(id: string, product: Product): RecipeLineValues {
  const dilutionN = toDilutionText(product.defaultDilutionN);
  return { id, productId: product.id, amount: '', dilutionN, savedAmount: null };
}

/** Returns the form's values for `service`, or for a new service when it is undefined. */
export function toServiceValues(
  service: ServiceFields | undefined,
  context: ServiceFormContext,
): ServiceValues {
  return {
    name: service?.name ?? '',
    price: service?.price ?? '',
    durationMin: service?.durationMin ? String(service.durationMin) : '',
    sopId: service?.sopId ?? null,
    repeatIntervalDays: String(service?.repeatIntervalDays ?? ''),
    recipeLines: (service?.recipeLines ?? []).map(({ rtuAmount, ...line }) => ({
      ...line,
      amount: toDisplayAmount(rtuAmount, line.productId, context),
      dilutionN: toDilutionText(line.dilutionN),
      savedAmount: rtuAmount,
    })),
    hasSizes: Boolean(service?.sizeOverrides.length),
    sizes: context.shop.vehicleSizes.map(({ id: sizeId }) => {
      const override = service?.sizeOverrides.find((candidate) => candidate.sizeId === sizeId);
      return {
        sizeId,
        price: override?.price ?? '',
        durationMin: String(override?.durationMin ?? ''),
        usageFactor: override?.usageFactor ?? '',
      };
    }),
  };
}

/** Returns the service that the form shows so far. An invalid field counts as zero or absent. */
export function getDraftService(values: ServiceValues, context: ServiceFormContext): ServiceFields {
  const { currency } = context.shop;
  const lineSchema = createRecipeLineSchema(context);
  const sizeSchema = createSizeSchema(currency);
  const sizes = values.hasSizes ? values.sizes : [];
  return {
    name: values.name,
    price: createMoneySchema(currency).safeParse(values.price).data ?? '0',
    durationMin: durationSchema.safeParse(values.durationMin).data ?? 0,
    sopId: values.sopId,
    recipeLines: values.recipeLines.flatMap((line) => lineSchema.safeParse(line).data ?? []),
    sizeOverrides: sizes.flatMap((size) => sizeSchema.safeParse(size).data ?? []),
    repeatIntervalDays: null,
  };
}
