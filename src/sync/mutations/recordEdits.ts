import type { ProductUnit } from '@domain/units';
import { joinDetails } from '@/i18n/joinDetails';
import type { MutationContext } from '../mutation';

interface RecordFields {
  shopId: string;
  createdAt: string;
  updatedAt: string;
  archivedAt: null;
}

/** The payload of an update: only the fields that the user changed. */
export interface Edit<Fields> {
  id: string;
  changes: Partial<Fields>;
}

/** The payload of a create. */
export type New<Fields> = Fields & { id: string };

export function createRecordFields({ shop, editedAt }: MutationContext): RecordFields {
  return { shopId: shop.id, createdAt: editedAt, updatedAt: editedAt, archivedAt: null };
}

/** Returns the record `id` with `changes`, or nothing when it is not on the phone. */
export function patchRecord<Item>(
  recordsById: ReadonlyMap<string, Item>,
  id: string,
  changes: NoInfer<Partial<Item>> | ((record: Item) => NoInfer<Partial<Item>>),
): Item[] {
  const record = recordsById.get(id);
  if (!record) return [];
  return [{ ...record, ...(typeof changes === 'function' ? changes(record) : changes) }];
}

export interface ProductAmount {
  productId: string;
  unit?: ProductUnit;
}

/** Notes the unit that an amount was entered in, so that the server can tell if it has changed. */
export function captureUnit<Payload extends ProductAmount>(
  payload: Payload,
  { replica }: MutationContext,
): Payload {
  return { ...payload, unit: replica.products.get(payload.productId)?.unit };
}

function listValues(fields: unknown): string[] {
  if (typeof fields === 'string' || typeof fields === 'number') return [String(fields)];
  if (typeof fields !== 'object' || fields === null) return [];
  return Object.entries(fields)
    .filter(([name]) => !/^id$|Id$|Key$|At$|^lat$|^lng$/.test(name))
    .flatMap(([, value]) => listValues(value));
}

/** Lists what the user typed into `fields`, so that "Not saved" can show it. */
export function formatContent(fields: object): string {
  return joinDetails(listValues(fields));
}
