import { describe, expect, it } from 'vitest';
import {
  confirmPreview,
  exportCsv,
  importCsv,
  listErrors,
  listItems,
  previewCsv,
} from '../../../../test/csvImports.ts';
import { createScheduledJob, createShop, get, post } from '../../../../test/factories.ts';

const HEADER = 'name,email,phone,year,make,model,plate';
const MAYA = 'Maya Ortiz,maya@client.example,(555) 010-2233';

function createCsv(...rows) {
  return [HEADER, ...rows].join('\n');
}

async function createShopWithMaya() {
  const { api } = await createShop();
  await importCsv(api, createCsv(`${MAYA},2021,Mazda,CX-5,7KD 412`), 'clients');
  const [client] = await listItems(api, '/clients');
  return { api, client };
}

describe('a clients file', () => {
  it('creates one client from the rows of their vehicles', async () => {
    const { api } = await createShop();
    const csv = createCsv(`${MAYA},2021,Mazda,CX-5,`, 'maya ortiz,,,2018,Ford,F-150,');

    await importCsv(api, csv, 'clients');

    expect(await listItems(api, '/clients')).toMatchObject([{ name: 'Maya Ortiz' }]);
    expect(await listItems(api, '/vehicles')).toHaveLength(2);
  });

  it('joins first and last names, and finds the vehicle size by its name', async () => {
    const { api } = await createShop();

    await importCsv(api, 'First Name,Last Name,Make,Model,Size\nZoë,Łuk,Kia,EV9,suv', 'clients');

    expect(await listItems(api, '/clients')).toMatchObject([{ name: 'Zoë Łuk' }]);
    expect(await listItems(api, '/vehicles')).toMatchObject([{ sizeId: 'suv' }]);
  });

  it.each([
    ['name and email', 'MAYA ORTIZ,Maya@Client.example,555 999 0000,,,,', 'update'],
    ['name and phone', 'Maya Ortiz,new@client.example,+1 555 010 2233,,,,', 'update'],
    ['name alone', 'Maya Ortiz,,,,,,', 'update'],
    ['email alone', ',maya@client.example,,,,,', 'update'],
    ['name but another email', 'Maya Ortiz,other@client.example,,,,,', 'new'],
    ['email but another name', 'Luis Ortiz,maya@client.example,,,,,', 'new'],
    ['plate, typed differently', `${MAYA},,,,7kd-412`, 'update'],
    ['make and model', `${MAYA},,mazda,cx-5,`, 'update'],
    ['model but another plate', `${MAYA},2021,Mazda,CX-5,9ZZ 001`, 'new'],
  ])('treats a row with the same %s, %s, as %s', async (_description, row, status) => {
    const { api } = await createShopWithMaya();

    expect((await previewCsv(api, createCsv(row), 'clients')).rows).toMatchObject([{ status }]);
  });

  it.each([
    [',,555 010 9999,,,,', '2 required name'],
    ['Ben,ben@,,,,,', '2 invalid_email email'],
    ['Ben,,1.55501E+10,,,,', '2 exponent_notation phone'],
    ['Ben,,,2032,Kia,EV9,', '2 invalid_year year'],
    ['Ben,,,2020,Kia,,', '2 required model'],
    ['Ben,,,,Kia,EV9,A1\nBen,,,,Kia,Soul,a1', '3 duplicate_vehicle'],
    ['Ben,b@x.example,555 0101,,,,\nBen,b@x.example,555 0202,,,,', '3 conflicting_value phone'],
    ['Ben,a@x.example,,,,,\nBen,b@x.example,,,,,\nBen,,,,Kia,EV9,', '4 ambiguous_client'],
  ])('refuses %j with %s', async (rows, expected) => {
    const { api } = await createShop();

    expect(listErrors(await previewCsv(api, createCsv(rows), 'clients'))).toEqual([expected]);
  });

  it("renames a client when one of their export's rows is edited", async () => {
    const { api, client } = await createShopWithMaya();
    await post(api, '/vehicles', { clientId: client.id, make: 'Ford', model: 'F-150' });
    const csv = await exportCsv(api, 'clients');

    const preview = await importCsv(api, csv.replace('Maya Ortiz', 'Maya Reyes'), 'clients');

    expect(preview.errorCount).toBe(0);
    expect(await listItems(api, '/clients')).toMatchObject([{ name: 'Maya Reyes' }]);
  });

  it("sends a client's new phone to the phones that hold their job", async () => {
    const { api } = await createScheduledJob();
    const { cursor } = await get(api, '/sync');

    await importCsv(api, 'name,phone\nTest Client,555 0199', 'clients');

    expect((await get(api, `/sync?cursor=${cursor}`)).changes.jobs).toMatchObject([
      { client: { phone: '555 0199' } },
    ]);
  });

  it('adds each record once when two previews of it are confirmed', async () => {
    const { api } = await createShop();
    const csv = createCsv(`${MAYA},2021,Mazda,CX-5,`);
    const previews = [await previewCsv(api, csv, 'clients'), await previewCsv(api, csv, 'clients')];

    for (const preview of previews) await confirmPreview(api, preview, 'clients');

    expect(await listItems(api, '/vehicles')).toHaveLength(1);
  });

  it('skips and reports a row whose client was deleted after the preview', async () => {
    const { api, client } = await createShopWithMaya();
    const preview = await previewCsv(api, createCsv(`${MAYA},2018,Ford,F-150,`), 'clients');
    await api.delete(`/clients/${client.id}`).expect(204);

    expect((await confirmPreview(api, preview, 'clients')).outdatedLineNumbers).toEqual([2]);
  });

  it('cannot be confirmed as an inventory preview', async () => {
    const { api } = await createShop();
    const preview = await previewCsv(api, 'name\nBen', 'clients');

    expect((await api.post(`/inventory/import/${preview.id}/confirm`)).status).toBe(404);
  });
});
