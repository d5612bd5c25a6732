import { createShop, get, post } from './factories.ts';
import type { Api } from './testServer.ts';

export const INVENTORY_HEADER =
  'sku,name,category,brand,container_size,unit,cost_per_container,qty_on_hand,reorder_level,default_dilution_n';

export function createInventoryCsv(...rows: string[]) {
  return [INVENTORY_HEADER, ...rows].join('\n');
}

export function uploadCsv(api: Api, csv: string | Buffer, kind = 'inventory') {
  return api.post(`/${kind}/import`).type('text/csv').send(csv);
}

export async function previewCsv(api: Api, csv: string | Buffer, kind = 'inventory') {
  const response = await uploadCsv(api, csv, kind);
  if (!response.ok) throw new Error(`The preview gave ${response.status}: ${response.text}`);
  return response.body;
}

export function confirmPreview(api: Api, preview: { id: string }, kind = 'inventory', body = {}) {
  return post(api, `/${kind}/import/${preview.id}/confirm`, body);
}

/** Previews and confirms `csv`, and returns the preview. */
export async function importCsv(api: Api, csv: string | Buffer, kind = 'inventory') {
  const preview = await previewCsv(api, csv, kind);
  await confirmPreview(api, preview, kind);
  return preview;
}

export async function exportCsv(api: Api, kind = 'inventory') {
  return (await api.get(`/${kind}/export`).expect(200)).text;
}

export async function listItems(api: Api, path: string) {
  return (await get(api, `${path}?limit=200`)).items;
}

export async function findProduct(api: Api, sku: string) {
  return (await listItems(api, '/products')).find((product) => product.sku === sku);
}

/** Returns the errors of a preview as "line code field". */
export function listErrors(preview) {
  return preview.rows.flatMap(({ lineNumber, errors }) =>
    errors.map(({ code, field }) => [lineNumber, code, field].join(' ').trim()),
  );
}

/** Creates a shop that has imported one product: CIT-1, 256 oz on hand at 64.00 a gallon. */
export async function createStockedShop() {
  const owner = await createShop();
  const csv = createInventoryCsv('CIT-1,Citrus Cleaner,Cleaners,Northline,128,oz,64.00,256,32,10');
  await importCsv(owner.api, csv);
  return { ...owner, product: await findProduct(owner.api, 'CIT-1') };
}
