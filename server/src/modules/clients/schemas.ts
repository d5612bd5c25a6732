import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  createNullableTextInput,
  emailInput,
  freeTextInput,
  idInput,
  nameInput,
} from '../../http/inputSchemas.ts';
import { recordFields } from '../../http/outputSchemas.ts';

/** The part of a client that a job carries, since detailers replicate no clients. */
export const clientContactSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  preferences: z.string(),
});

export const clientSchema = z
  .object({ ...recordFields, ...clientContactSchema.shape, address: z.string().nullable() })
  .meta({ id: 'Client' });

const clientFields = {
  name: nameInput,
  email: emailInput.nullable(),
  phone: createNullableTextInput(LIMITS.phoneLength),
  address: createNullableTextInput(LIMITS.addressLength),
  preferences: freeTextInput,
};

export const newClientSchema = z
  .object({
    ...clientFields,
    id: idInput.optional(),
    email: clientFields.email.default(null),
    phone: clientFields.phone.default(null),
    address: clientFields.address.default(null),
    preferences: clientFields.preferences.default(''),
  })
  .meta({ id: 'NewClient' });

export const clientPatchSchema = z.object(clientFields).partial().meta({ id: 'ClientPatch' });

export type NewClient = z.infer<typeof newClientSchema>;
export type ClientPatch = z.infer<typeof clientPatchSchema>;
