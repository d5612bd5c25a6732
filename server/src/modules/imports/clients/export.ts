import { drainInBatches } from '../../../batches.ts';
import type { ShopScope } from '../../../context.ts';
import { writeCsv, type CsvColumn } from '../../../csv/writeCsv.ts';
import { EXPORTED_FIELDS, type ExportedField } from './columns.ts';
import { loadClientDrafts, type ClientDraft } from './drafts.ts';

type ExportedRow = Partial<Record<ExportedField, string | number | null>>;

const columns = EXPORTED_FIELDS.map(({ field, heading }): CsvColumn<ExportedRow> => ({
  heading,
  type: field === 'year' ? 'number' : 'text',
  getValue: (row) => row[field] ?? null,
}));

const collator = new Intl.Collator('en');

/** Returns one row per vehicle, or one row for a client who has none. */
function toRows(
  { id: clientId, stored: client, vehicles }: ClientDraft,
  sizeNamesById: Map<string, string>,
): ExportedRow[] {
  if (vehicles.length === 0) return [{ clientId, ...client }];
  return vehicles.map(({ id: vehicleId, stored: vehicle }) => ({
    vehicleId,
    ...client,
    ...vehicle,
    sizeId: sizeNamesById.get(vehicle?.sizeId ?? ''),
  }));
}

export async function exportClients(scope: ShopScope): Promise<string> {
  const sizeNamesById = new Map(scope.shop.vehicleSizes.map((size) => [size.id, size.name]));
  const drafts = await loadClientDrafts(scope);
  drafts.sort((first, second) => collator.compare(first.stored.name, second.stored.name));
  const rows = await drainInBatches(drafts, (draft) => toRows(draft, sizeNamesById));
  return writeCsv(columns, rows.flat());
}

export function writeClientsTemplate(): Promise<string> {
  return writeCsv(columns, []);
}
