import type { ShopScope } from '../../../context.ts';
import { writeCsv, type CsvColumn } from '../../../csv/writeCsv.ts';
import { inventoryFormat, NUMBER_FIELDS, type ProductValues } from './columns.ts';
import { saveQuantitySnapshot } from './quantitySnapshots.ts';
import { selectActiveProducts } from './storedProducts.ts';

const columns = inventoryFormat.fields.map(({ field, heading }): CsvColumn<ProductValues> => ({
  heading,
  type: NUMBER_FIELDS.includes(field) ? 'number' : 'text',
  getValue: (product) => product[field],
}));

const collator = new Intl.Collator('en', { numeric: true });

export async function exportInventory(scope: ShopScope): Promise<string> {
  const products = await selectActiveProducts(scope);
  products.sort(
    (first, second) =>
      collator.compare(first.name, second.name) ||
      collator.compare(first.identityKey, second.identityKey),
  );
  const quantities = products.map((product) => [product.id, product.qtyOnHand]);
  await saveQuantitySnapshot(scope, Object.fromEntries(quantities));
  return writeCsv(columns, products);
}

/** The template has no example rows, which an import would turn into products. */
export function writeInventoryTemplate(): Promise<string> {
  return writeCsv(columns, []);
}
