import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { exportCsv, importCsv, listItems } from '../../../test/csvImports.ts';
import { createShop, post } from '../../../test/factories.ts';
import { getProductIdentityKey } from '../../domain/products.ts';

const PROPERTY_OPTIONS = { seed: 20_300_603, numRuns: 15 };

const TRICKY_FRAGMENTS = [...`",;\t\n\r'=+-@ 0aA\uFEFF`, '\r\n', 'name', 'sep=', 'É', 'e\u0301'];

const text = fc
  .oneof(
    fc.string({ unit: fc.constantFrom(...TRICKY_FRAGMENTS), maxLength: 8 }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.constantFrom('Wax', 'wax', '007', '7'),
  )
  .map((value) => value.trim());
const name = text.filter((value) => value !== '');
const decimal = fc
  .tuple(fc.nat(999_999_999), fc.nat(6))
  .map(([digits, scale]) => (digits / 10 ** scale).toFixed(scale));

const product = fc
  .record({
    sku: fc.option(name, { freq: 2 }),
    name,
    category: text,
    brand: fc.option(text),
    containerSize: decimal.filter((value) => Number(value) > 0),
    unit: fc.constantFrom('oz', 'ml', 'each'),
    costPerContainer: decimal,
    qtyOnHand: decimal,
    reorderLevel: decimal,
    defaultDilutionN: fc.constantFrom(null, '0', '1.125', '10', '1000'),
  })
  .map((fields) => (fields.unit === 'each' ? { ...fields, defaultDilutionN: null } : fields));
const inventory = fc.uniqueArray(product, {
  minLength: 1,
  maxLength: 10,
  selector: getProductIdentityKey,
});

const vehicle = fc.record({
  make: name,
  model: name,
  year: fc.option(fc.integer({ min: 1900, max: 2031 })),
  plate: fc.option(text),
  sizeId: fc.constantFrom(null, 'suv'),
  notes: text,
});
const client = fc.record({
  name,
  email: fc.constantFrom(null, 'home@client.example', '+tag@client.example'),
  phone: fc.constantFrom(null, '+1 555 0100'),
  address: fc.option(text),
  preferences: text,
  vehicles: fc.array(vehicle, { maxLength: 2 }),
});
const clientList = fc.array(client, { minLength: 1, maxLength: 5 });

async function createShopWithProducts(products) {
  const { api } = await createShop();
  for (const fields of products) await post(api, '/products', fields);
  return api;
}

async function createShopWithClients(clients) {
  const { api } = await createShop();
  for (const { vehicles, ...fields } of clients) {
    const { id: clientId } = await post(api, '/clients', fields);
    for (const vehicleFields of vehicles)
      await post(api, '/vehicles', { ...vehicleFields, clientId });
  }
  return api;
}

function listChangedRows(preview) {
  return preview.rows.filter((row) => row.status !== 'update' || row.changes.length > 0);
}

describe('export and import', () => {
  it('leave any inventory unchanged, with negative stock too', async () => {
    const property = fc.asyncProperty(inventory, async (products) => {
      const api = await createShopWithProducts(products);
      const [{ id: productId }] = await listItems(api, '/products');
      await post(api, '/stock-movements', { productId, reason: 'adjust', delta: '-999999999' });
      const productsBefore = await listItems(api, '/products');

      const preview = await importCsv(api, await exportCsv(api));

      expect(preview.updateCount).toBe(products.length);
      expect(listChangedRows(preview)).toEqual([]);
      expect(await listItems(api, '/products')).toEqual(productsBefore);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('copy any inventory to an empty shop, line endings aside', async () => {
    const property = fc.asyncProperty(inventory, async (products) => {
      const csv = await exportCsv(await createShopWithProducts(products));
      const { api } = await createShop();

      await importCsv(api, csv);

      const splitLines = (file) => file.split(/\r\n|\r|\n/).sort();
      expect(splitLines(await exportCsv(api))).toEqual(splitLines(csv));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leave any clients and vehicles unchanged', async () => {
    const property = fc.asyncProperty(clientList, async (clients) => {
      const api = await createShopWithClients(clients);

      const preview = await importCsv(api, await exportCsv(api, 'clients'), 'clients');

      expect(listChangedRows(preview)).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('copy identical clients and vehicles to an empty shop as separate records', async () => {
    const van = { make: 'Ford', model: 'Transit' };
    const twin = { name: 'Sam Lee', vehicles: [van, van] };
    const csv = await exportCsv(await createShopWithClients([twin, twin]), 'clients');
    const { api } = await createShop();

    await importCsv(api, csv, 'clients');

    expect(await listItems(api, '/clients')).toHaveLength(2);
    expect(await listItems(api, '/vehicles')).toHaveLength(4);
  });
});
