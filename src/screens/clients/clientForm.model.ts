import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import type { Client } from '@/backend/types';
import {
  allowBlank,
  createOptionalTextSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
} from '@/components/forms/textSchemas';

export const clientFormSchema = z.object({
  name: nameSchema,
  phone: allowBlank(phoneSchema),
  email: allowBlank(emailSchema),
  address: createOptionalTextSchema(LIMITS.addressLength),
  preferences: createOptionalTextSchema().transform((text) => text ?? ''),
});

export type ClientFormValues = z.input<typeof clientFormSchema>;

export function toClientFormValues(client: Partial<Client> = {}): ClientFormValues {
  return {
    name: client.name ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    address: client.address ?? '',
    preferences: client.preferences ?? '',
  };
}

/** Puts the text of a search that found nobody into the field that it looks like. */
export function parseClientQuery(query: string): Partial<Client> {
  if (query.includes('@')) return { email: query };
  return /\p{L}/u.test(query) ? { name: query } : { phone: query };
}
