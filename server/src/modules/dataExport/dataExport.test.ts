import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { importCsv } from '../../../test/csvImports.ts';
import {
  createMember,
  createProduct,
  createShop,
  createStartedJob,
} from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { dependencies } from '../../../test/testServer.ts';
import { createShopScope, getShop } from '../shops/service.ts';
import { createShopArchive } from './service.ts';

/** Tables with a `shop_id` that hold the server's bookkeeping instead of the shop's records. */
const INTERNAL_TABLES = [
  'estimate_links',
  'idempotency_keys',
  'import_previews',
  'quantity_snapshots',
  'tombstones',
];

async function downloadArchive(api) {
  const response = await api.get('/data-export').responseType('blob').expect(200);
  return unzipSync(response.body);
}

function readJson(archive, name) {
  return JSON.parse(strFromU8(archive[name]));
}

describe('the export of all data', () => {
  it('has a file for every table of shop data', async () => {
    const archive = await downloadArchive((await createShop()).api);

    const { rows } = await dependencies.pool.query(
      `select table_name from information_schema.columns
       where table_schema = 'public' and column_name = 'shop_id' order by 1`,
    );
    const tableNames = rows.map((row) => row.table_name);
    expect(tableNames.filter((name) => !archive[`${name}.json`])).toEqual(INTERNAL_TABLES);
  });

  it('holds the shop and its team', async () => {
    const { api, user } = await createShop();

    const archive = await downloadArchive(api);

    expect(readJson(archive, 'shop.json').name).toBe('Shine Works');
    expect(readJson(archive, 'memberships.json')).toMatchObject([{ email: user.email }]);
  });

  it('holds the records as JSON', async () => {
    const { api, job } = await createStartedJob();

    const archive = await downloadArchive(api);

    expect(readJson(archive, 'jobs.json')).toMatchObject([{ id: job.id, status: 'in_progress' }]);
  });

  it('holds the inventory as CSV', async () => {
    const { api } = await createShop();
    await createProduct(api);

    const archive = await downloadArchive(api);

    expect(strFromU8(archive['inventory.csv'])).toContain('All Purpose Cleaner');
  });

  it('holds each photo under its storage key', async () => {
    const { api, job } = await createStartedJob();
    const { storageKey } = (await uploadPhoto(api, { jobId: job.id })).body;

    const archive = await downloadArchive(api);

    const photo = await api.get(`/photos/${storageKey}`).expect(200);
    expect(Buffer.from(archive[`photos/${storageKey}.jpg`])).toEqual(photo.body);
  });

  it('leaves out a photo that is deleted during the download', async () => {
    const { api, shop, job } = await createStartedJob();
    const { storageKey } = (await uploadPhoto(api, { jobId: job.id })).body;
    // These names fill the stream's buffers, so the archive waits for a reader before the photos.
    const names = Array.from({ length: 2000 }, () => randomBytes(60).toString('base64url'));
    await importCsv(api, ['name', ...names].join('\n'), 'clients');
    const scope = createShopScope(dependencies, await getShop(dependencies, shop.id), null);
    const download = await createShopArchive(scope);

    await api.delete(`/photos/${storageKey}`).expect(204);

    expect(unzipSync(await buffer(download))).not.toHaveProperty([`photos/${storageKey}.jpg`]);
  });

  it('holds archived records', async () => {
    const { api } = await createShop();
    const product = await createProduct(api);
    await api.delete(`/products/${product.id}`).expect(204);

    expect(readJson(await downloadArchive(api), 'products.json')).toMatchObject([
      { id: product.id, archivedAt: '2030-06-03T15:00:00.000Z' },
    ]);
  });

  it('holds every row of a table that spans several pages', async () => {
    const { api } = await createShop();
    const names = Array.from({ length: 1001 }, (_, index) => `Client ${index}`);
    await importCsv(api, ['name', ...names].join('\n'), 'clients');

    const clients = readJson(await downloadArchive(api), 'clients.json');

    expect(new Set(clients.map((client) => client.name)).size).toBe(1001);
  });

  it("holds none of another shop's records", async () => {
    await createStartedJob();

    const archive = await downloadArchive((await createShop()).api);

    expect(readJson(archive, 'clients.json')).toEqual([]);
  });

  it('leaves no temporary files', async () => {
    const { api, shop } = await createShop();

    await downloadArchive(api);

    await vi.waitFor(async () => {
      expect((await readdir(tmpdir())).filter((name) => name.includes(shop.id))).toEqual([]);
    }, 20_000);
  });

  it('is refused to a manager', async () => {
    const { shop } = await createShop();
    const manager = await createMember(shop.id, 'manager');

    expect((await manager.api.get('/data-export')).status).toBe(403);
  });
});
