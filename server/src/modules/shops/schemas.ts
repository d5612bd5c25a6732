import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { UNIT_SYSTEMS } from '../../domain/units.ts';
import { markFinancial } from '../../http/financialFields.ts';
import {
  createItemsInput,
  createNullableTextInput,
  decimalInput,
  emailInput,
  idInput,
  nameInput,
  percentInput,
} from '../../http/inputSchemas.ts';
import { decimalOutput, idOutput, instantOutput } from '../../http/outputSchemas.ts';

const currencies = new Set(Intl.supportedValuesOf('currency'));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const shopSchema = z
  .object({
    id: idOutput,
    name: z.string(),
    needsNameReview: z.boolean().describe('The name was derived from an email domain.'),
    currency: z.string(),
    unitSystem: z.enum(UNIT_SYSTEMS),
    timeZone: z.string(),
    ownerId: idOutput,
    email: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    taxRate: markFinancial(decimalOutput),
    laborRate: markFinancial(decimalOutput.nullable()),
    vehicleSizes: z.array(z.object({ id: z.string(), name: z.string() })),
    createdAt: instantOutput,
    deletionRequestedAt: instantOutput.nullable(),
  })
  .meta({ id: 'Shop' });

export const regionSchema = z.object({
  currency: z.string().refine((code) => currencies.has(code), 'Must be an ISO 4217 code'),
  unitSystem: z.enum(UNIT_SYSTEMS),
  timeZone: z.string().refine(isTimeZone, 'Must be an IANA time zone'),
});

const shopSetupFields = { name: nameInput, ...regionSchema.shape };

export const newShopSchema = z
  .object({ id: idInput.optional(), ...shopSetupFields })
  .meta({ id: 'NewShop' });

export const shopPatchSchema = z
  .object({
    ...shopSetupFields,
    email: emailInput.nullable(),
    phone: createNullableTextInput(LIMITS.phoneLength),
    address: createNullableTextInput(LIMITS.addressLength),
    taxRate: percentInput,
    laborRate: decimalInput.nullable(),
    vehicleSizes: createItemsInput(
      z.object({ id: nameInput, name: nameInput }),
      LIMITS.vehicleSizeCount,
      'too_many_vehicle_sizes',
    ),
  })
  .partial()
  .meta({ id: 'ShopPatch' });

export type NewShop = z.infer<typeof newShopSchema>;
export type ShopPatch = z.infer<typeof shopPatchSchema>;
