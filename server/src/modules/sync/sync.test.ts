import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createProduct,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { assignNewDetailer } from '../../../test/jobFactories.ts';
import { dependencies } from '../../../test/testServer.ts';
import { shops } from '../shops/tables.ts';

async function pullAll(api, cursor = '', limit = 500) {
  const pages = [await get(api, `/sync?limit=${limit}&cursor=${cursor}`)];
  while (pages.at(-1).hasMore)
    pages.push(await get(api, `/sync?limit=${limit}&cursor=${pages.at(-1).cursor}`));
  return {
    pages,
    cursor: pages.at(-1).cursor,
    getRecords: (collection) => pages.flatMap((page) => page.changes[collection] ?? []),
  };
}

describe('GET /sync', () => {
  it('returns only what changed since the cursor', async () => {
    const { api } = await createShop();
    await createProduct(api, { name: 'Before' });
    const { cursor } = await pullAll(api);
    await createProduct(api, { name: 'After' });

    const pull = await pullAll(api, cursor);

    expect(pull.getRecords('products').map(({ name }) => name)).toEqual(['After']);
  });

  it('returns the same cursor and no changes when nothing changed', async () => {
    const { api } = await createShop();
    const { cursor } = await pullAll(api);

    expect(await get(api, `/sync?cursor=${cursor}`)).toEqual({
      cursor,
      changes: {},
      tombstones: [],
      hasMore: false,
      isReset: false,
      totalCount: null,
      role: 'owner',
    });
  });

  it('resumes inside one write that changed several rows', async () => {
    const { api } = await createScheduledJob();

    const { pages } = await pullAll(api, '', 1);

    // A job has the id of its estimate, so only the collection and the id identify a record.
    const keys = pages
      .flatMap(({ changes }) => Object.entries<{ id: string }[]>({ ...changes, shops: [] }))
      .flatMap(([collection, records]) => records.map(({ id }) => `${collection}/${id}`));
    expect([keys.length, new Set(keys).size, pages[0].totalCount]).toEqual([8, 8, 8]);
  });

  it("returns the shop's settings when they change", async () => {
    const { api, shop } = await createShop();
    const { cursor } = await pullAll(api);
    await api.patch(`/shops/${shop.id}`).send({ unitSystem: 'ml' });

    expect((await pullAll(api, cursor)).getRecords('shops')).toMatchObject([{ unitSystem: 'ml' }]);
  });

  it('returns a deleted record as archived', async () => {
    const { api } = await createShop();
    const product = await createProduct(api);
    const { cursor } = await pullAll(api);
    await api.delete(`/products/${product.id}`);

    expect((await pullAll(api, cursor)).getRecords('products')).toMatchObject([
      { id: product.id, archivedAt: '2030-06-03T15:00:00.000Z' },
    ]);
  });

  it('gives a detailer no clients, vehicles, services or estimates', async () => {
    const { detailer } = await assignNewDetailer(await createScheduledJob());

    const pull = await pullAll(detailer.api);

    expect(['clients', 'vehicles', 'services', 'estimates'].flatMap(pull.getRecords)).toEqual([]);
  });

  it("sends a detailer's job again when its client changes", async () => {
    const { api, client, detailer } = await assignNewDetailer(await createScheduledJob());
    const { cursor } = await pullAll(detailer.api);
    await api.patch(`/clients/${client.id}`).send({ preferences: 'No scent' });

    expect((await pullAll(detailer.api, cursor)).getRecords('jobs')).toMatchObject([
      { client: { preferences: 'No scent' } },
    ]);
  });

  it('sends a former assignee a tombstone', async () => {
    const { api, job, detailer } = await assignNewDetailer(await createScheduledJob());
    const { cursor } = await pullAll(detailer.api);
    await api.patch(`/jobs/${job.id}`).send({ assigneeId: null });

    const page = await get(detailer.api, `/sync?cursor=${cursor}`);

    expect(page.tombstones).toEqual([{ collection: 'jobs', id: job.id }]);
  });

  it('starts from zero with the cursor of another role', async () => {
    const { api, detailer } = await assignNewDetailer(await createScheduledJob());
    const { cursor } = await pullAll(api);

    expect((await get(detailer.api, `/sync?cursor=${cursor}`)).isReset).toBe(true);
  });

  it('starts from zero after the epoch changes', async () => {
    const { api, shop } = await createShop();
    const { cursor } = await pullAll(api);
    await dependencies.db
      .update(shops)
      .set({ syncEpoch: randomUUID() })
      .where(eq(shops.id, shop.id));

    expect((await get(api, `/sync?cursor=${cursor}`)).isReset).toBe(true);
  });

  it('refuses a cursor that it did not issue', async () => {
    const { api } = await createShop();

    expect((await api.get('/sync?cursor=nonsense')).body.code).toBe('invalid_cursor');
  });

  it('misses no change while 20 writers run', async () => {
    const { api } = await createShop();
    let isWriting = true;
    const writers = Array.from({ length: 20 }, async () => {
      const { id } = await post(api, '/clients', { name: 'Edit 0' });
      for (let edit = 1; edit <= 5; edit += 1)
        await api.patch(`/clients/${id}`).send({ name: `Edit ${edit}` });
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));

    const namesById = new Map();
    let cursor = '';
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const pull = await pullAll(api, cursor, 7);
      for (const { id, name } of pull.getRecords('clients')) namesById.set(id, name);
      cursor = pull.cursor;
    }
    await writing;

    expect([...namesById.values()]).toEqual(Array(20).fill('Edit 5'));
  });
});
