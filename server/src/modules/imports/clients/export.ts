import type { ShopScope } from '../../../context.ts';
import { writeCsv, type CsvColumn } from '../../../csv/writeCsv.ts';
import { EXPORTED_FIELDS, type ExportedField } from './columns.ts';
import { loadClientDrafts } from './drafts.ts';

type ExportedRow = Partial<Record<ExportedField, string | number | null>>;

const columns = EXPORTED_FIELDS.map(({ field, heading }): CsvColumn<ExportedRow> => ({
  heading,
  type: field === 'year' ? 'number' : 'text',
  getValue: (row) => row[field] ?? null,
}));

const collator = new Intl.Collator('en');

/** Writes one row per vehicle, and one for a client who has none. */
export async function exportClients(scope: ShopScope): Promise<string> {
  const sizeNamesById = new Map(scope.shop.vehicleSizes.map((size) => [size.id, size.name]));
  const drafts = await loadClientDrafts(scope);
  drafts.sort((first, second) => collator.compare(first.stored.name, second.stored.name));
  const rows = drafts.flatMap(({ id: clientId, stored: client, vehicles }): ExportedRow[] => {
    if (vehicles.length === 0) return [{ clientId, ...client }];
    return vehicles.map(({ id: vehicleId, stored: vehicle }) => ({
      vehicleId,
      ...client,
      ...vehicle,
      sizeId: sizeNamesById.get(vehicle?.sizeId ?? ''),
    }));
  });
  return writeCsv(columns, rows);
}

export function writeClientsTemplate(): string {
  return writeCsv(columns, []);
}
