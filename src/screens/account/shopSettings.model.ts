import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { UNIT_SYSTEMS } from '@domain/units';
import type { Schemas, Shop } from '@/backend/types';
import { createDecimalSchema } from '@/components/forms/numberSchemas';
import {
  allowBlank,
  createOptionalTextSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  requiredTextSchema,
} from '@/components/forms/textSchemas';
import { i18n } from '@/i18n/i18n';
import { getChangedFields } from '@/sync/changedFields';

export const shopSetupSchema = z.object({
  name: nameSchema,
  currency: requiredTextSchema,
  unitSystem: z.enum(UNIT_SYSTEMS),
  timeZone: requiredTextSchema,
});

// `useFieldArray` reserves `id` for its own keys, so the form calls a size's id `sizeId`.
const vehicleSizesSchema = z
  .array(z.object({ sizeId: z.string(), name: nameSchema }))
  .superRefine((sizes, context) => {
    const names = sizes.map(({ name }) => name.toLowerCase());
    names.forEach((name, index) => {
      if (name === '' || names.indexOf(name) === index) return;
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: i18n.t('account:sizes.duplicate'),
      });
    });
  })
  .transform((sizes) => sizes.map(({ sizeId, name }) => ({ id: sizeId, name })));

export const shopSettingsSchema = shopSetupSchema.extend({
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
  address: createOptionalTextSchema(LIMITS.addressLength),
  taxRate: allowBlank(createDecimalSchema({ max: 100 })).transform((rate) => rate ?? '0'),
  laborRate: allowBlank(createDecimalSchema()),
  vehicleSizes: vehicleSizesSchema,
});

export type ShopSettingsForm = z.input<typeof shopSettingsSchema>;
export type ShopSettings = z.output<typeof shopSettingsSchema>;

export function toShopSettingsForm(shop: Shop): ShopSettingsForm {
  const { name, currency, unitSystem, timeZone } = shop;
  return {
    name,
    currency,
    unitSystem,
    timeZone,
    email: shop.email ?? '',
    phone: shop.phone ?? '',
    address: shop.address ?? '',
    taxRate: shop.taxRate ?? '0',
    laborRate: shop.laborRate ?? '',
    vehicleSizes: shop.vehicleSizes.map((size) => ({ sizeId: size.id, name: size.name })),
  };
}

/** A name under review is sent even when unchanged, because saving it is what confirms it. */
export function getShopChanges(original: Shop, settings: ShopSettings): Schemas['ShopPatch'] {
  const changes = getChangedFields(original, settings);
  return original.needsNameReview ? { ...changes, name: settings.name } : changes;
}
