import { randomUUID } from 'node:crypto';
import { buildSyncPage, createTestRuntime } from '@test/createTestRuntime';
import { buildClient, buildJob, buildProduct, buildShop } from '@test/records';

const product = buildProduct({ qtyOnHand: '100' });

/** Returns a phone whose pulls get the pages pushed to `pages`, then lose the connection. */
async function createPhone(records = {}) {
  const pages = [];
  const cursors = [];
  const runtime = await createTestRuntime({
    records: { products: [product], ...records },
    fakeApi({ url, params }) {
      if (url !== '/sync') return {};
      cursors.push(params.cursor);
      return pages.length > 0 ? { data: buildSyncPage(pages.shift()) } : undefined;
    },
  });
  return {
    ...runtime,
    pages,
    cursors,
    getState: runtime.sync.store.getState,
    attemptSync: () => Promise.allSettled([runtime.sync.syncRecords()]),
  };
}

describe('a pull', () => {
  it('with no changes notifies no subscriber', async () => {
    const phone = await createPhone();
    const listener = jest.fn();
    phone.sync.store.subscribe(listener);
    phone.pages.push({});

    await phone.sync.syncRecords();

    expect(listener).not.toHaveBeenCalled();
  });

  it('never shows an acknowledged write twice or not at all, over several pages', async () => {
    const phone = await createPhone();
    await phone.sync.mutate('receiveStock', {
      id: randomUUID(),
      productId: product.id,
      delta: '28',
    });
    const shownQuantities = new Set();
    phone.sync.store.subscribe(({ replica }) =>
      shownQuantities.add(replica.products.get(product.id).qtyOnHand),
    );
    phone.pages.push(
      { cursor: 'a', hasMore: true, changes: { clients: [buildClient()] } },
      { cursor: 'b', hasMore: true, changes: { products: [{ ...product, qtyOnHand: '128' }] } },
      { cursor: 'c' },
    );

    await phone.sync.syncRecords();

    expect([...shownQuantities]).toEqual(['128']);
  });

  it('does not undo an edit made while it was under way', async () => {
    const phone = await createPhone();
    phone.pages.push(
      { cursor: 'a', hasMore: true, changes: { clients: [buildClient()] } },
      { cursor: 'b', changes: { products: [{ ...product, brand: 'Acme' }] } },
    );
    const unsubscribe = phone.sync.store.subscribe(() => {
      unsubscribe();
      void phone.sync.mutate('updateProduct', { id: product.id, changes: { name: 'Renamed' } });
    });

    await phone.sync.syncRecords();

    expect(phone.getState().replica.products.get(product.id)).toMatchObject({
      name: 'Renamed',
      brand: 'Acme',
    });
  });

  it('resumes after the last stored page when the app restarts', async () => {
    const phone = await createPhone();
    phone.pages.push({ cursor: 'a', hasMore: true, changes: { clients: [buildClient()] } });
    await phone.attemptSync();

    await Promise.allSettled([(await phone.restart()).sync.syncRecords()]);

    expect(phone.cursors.at(-1)).toBe('a');
  });

  it('from zero reports its progress', async () => {
    const phone = await createPhone();
    phone.pages.push({
      cursor: 'a',
      isReset: true,
      hasMore: true,
      totalCount: 10,
      changes: { shops: [buildShop()], clients: [buildClient()] },
    });

    await phone.attemptSync();

    expect(phone.getState().download).toEqual({ receivedCount: 2, totalCount: 10 });
  });

  it('from zero removes what the new role may not hold', async () => {
    const phone = await createPhone({ clients: [buildClient()] });
    phone.pages.push({
      cursor: 'a',
      isReset: true,
      role: 'detailer',
      changes: { shops: [buildShop()] },
    });

    await phone.sync.syncRecords();

    expect(await phone.storage.query('SELECT collection FROM records')).toEqual([
      { collection: 'shops' },
    ]);
  });

  it('removes the job of a tombstone', async () => {
    const job = buildJob();
    const phone = await createPhone({ jobs: [job] });
    phone.pages.push({ cursor: 'a', tombstones: [{ collection: 'jobs', id: job.id }] });

    await phone.sync.syncRecords();

    expect(phone.getState().replica.jobs.size).toBe(0);
  });
});

describe('a closed job', () => {
  const closedJob = buildJob({ status: 'completed', completedAt: '2026-06-02T16:00:00.000Z' });

  it('stays out of memory', async () => {
    const phone = await createPhone({ jobs: [closedJob] });

    expect(phone.getState().replica.jobs.size).toBe(0);
  });

  it('loads from SQLite on demand', async () => {
    const phone = await createPhone({ jobs: [closedJob] });

    await phone.sync.loadRecords('jobs', [closedJob.id]);

    expect(phone.getState().replica.jobs.get(closedJob.id)).toEqual(closedJob);
  });
});

describe('the history version', () => {
  const openJob = buildJob();
  const completedJob = { ...openJob, status: 'completed', completedAt: '2026-06-02T12:00:00.000Z' };

  it.each([
    ['stays the same when an open job is edited', { ...openJob, notes: 'Gate code 12' }, 0],
    ['increases when an open job is completed', completedJob, 1],
    ['increases when a new job arrives', buildJob(), 1],
  ])('%s', async (_title, pulledJob, expectedIncrease) => {
    const phone = await createPhone({ jobs: [openJob] });
    const { historyVersion } = phone.getState();
    phone.pages.push({ cursor: 'next', changes: { jobs: [pulledJob] } });

    await phone.sync.syncRecords();

    expect(phone.getState().historyVersion - historyVersion).toBe(expectedIncrease);
  });
});
