import { randomUUID } from 'node:crypto';
import {
  buildProblemReply,
  buildSyncPage,
  createTestRuntime,
  type FakeApi,
} from '@test/createTestRuntime';
import { buildClient, buildJob, buildProduct } from '@test/records';

const product = buildProduct({ qtyOnHand: '100' });
const job = buildJob();
const clientFields = {
  name: 'New Client',
  email: null,
  phone: '555 0100',
  address: null,
  preferences: '',
};
const vehicleFields = {
  make: 'Kia',
  model: 'Rio',
  year: null,
  color: null,
  plate: null,
  sizeId: null,
  notes: '',
};

async function createPhone(answerWrite: FakeApi) {
  const requests = [];
  const runtime = await createTestRuntime({
    records: { products: [product], jobs: [job], clients: [buildClient()] },
    fakeApi(request) {
      if (request.method === 'get')
        return request.url === '/sync' ? { data: buildSyncPage() } : undefined;
      requests.push(request);
      return answerWrite(request);
    },
  });
  return {
    ...runtime,
    requests,
    receiveStock: () =>
      runtime.sync.mutate('receiveStock', { id: randomUUID(), productId: product.id, delta: '28' }),
    async addPhoto(jobId = job.id) {
      const id = randomUUID();
      await runtime.device.photoFiles.savePhoto(id, 'file:///camera.jpg');
      await runtime.sync.mutate('addJobPhoto', { id, jobId, kind: 'before' });
    },
    attemptSync: () => Promise.allSettled([runtime.sync.syncRecords(), runtime.sync.syncPhotos()]),
    getStates: () => runtime.sync.store.getState().mutations.map(({ state }) => state),
    getQtyOnHand: () => runtime.sync.store.getState().replica.products.get(product.id).qtyOnHand,
  };
}

describe('a queued write', () => {
  it('shows at once', async () => {
    const phone = await createPhone(() => undefined);

    await phone.receiveStock();

    expect(phone.getQtyOnHand()).toBe('128');
  });

  it('still shows after the app is killed', async () => {
    const phone = await createPhone(() => undefined);
    await phone.receiveStock();

    const { sync } = await phone.restart();
    await Promise.allSettled([sync.syncRecords()]);

    expect(sync.store.getState().replica.products.get(product.id).qtyOnHand).toBe('128');
  });

  it.each([
    ['a lost connection', undefined],
    ['a 500', buildProblemReply(500, 'internal_error')],
    ['a 408', buildProblemReply(408, 'timeout')],
    ['a 429', buildProblemReply(429, 'rate_limited')],
    ['a 401', buildProblemReply(401, 'unauthenticated')],
    ["a captive portal's 200", { status: 200, headers: {} }],
    ["a proxy's 403", { status: 403, headers: {} }],
  ])('stays queued after %s', async (_title, reply) => {
    const phone = await createPhone(() => reply);
    await phone.receiveStock();

    await phone.attemptSync();

    expect(phone.getStates()).toEqual(['pending']);
  });

  it('is retried with the same idempotency key', async () => {
    const phone = await createPhone(() => undefined);
    await phone.receiveStock();

    await phone.attemptSync();
    await phone.attemptSync();

    const keys = phone.requests.map(({ headers }) => headers['Idempotency-Key']);
    expect([keys.length, new Set(keys).size]).toEqual([2, 1]);
  });

  it('is undone on the screen when the server refuses it', async () => {
    const phone = await createPhone(() => buildProblemReply(403, 'forbidden'));
    await phone.receiveStock();

    await phone.attemptSync();

    expect(phone.getQtyOnHand()).toBe('100');
  });

  it('keeps its content and the reason when the server refuses it', async () => {
    const phone = await createPhone(() => buildProblemReply(403, 'forbidden'));
    await phone.sync.mutate('createClient', { id: randomUUID(), ...clientFields });

    await phone.attemptSync();

    expect(phone.sync.store.getState().mutations).toMatchObject([
      {
        errorCode: 'forbidden',
        description: { title: 'Add client New Client', content: 'New Client · 555 0100' },
      },
    ]);
  });
});

describe('a refused create', () => {
  async function createPhoneWithRefusedClient() {
    let isRefusing = true;
    const phone = await createPhone(({ url }) =>
      isRefusing && url === '/clients' ? buildProblemReply(403, 'forbidden') : {},
    );
    const [clientId, vehicleId] = [randomUUID(), randomUUID()];
    await phone.sync.mutate('createClient', { id: clientId, ...clientFields });
    await phone.receiveStock();
    await phone.sync.mutate('createVehicle', { id: vehicleId, clientId, ...vehicleFields });
    await phone.sync.mutate('updateVehicle', { id: vehicleId, changes: { color: 'Red' } });
    await phone.attemptSync();
    isRefusing = false;
    return phone;
  }

  it('takes its dependent writes, and no others, to "Not saved"', async () => {
    const phone = await createPhoneWithRefusedClient();

    expect(
      phone.sync.store.getState().mutations.map(({ type, errorCode }) => [type, errorCode]),
    ).toEqual([
      ['createClient', 'forbidden'],
      ['createVehicle', 'dependency_rejected'],
      ['updateVehicle', 'dependency_rejected'],
    ]);
  });

  it('is retried together with its dependent writes', async () => {
    const phone = await createPhoneWithRefusedClient();

    await phone.sync.retryMutation(phone.sync.store.getState().mutations[0]);

    expect(phone.getStates()).toEqual(['pending', 'pending', 'pending']);
  });
});

describe('a failing photo', () => {
  it('does not hold up a later write', async () => {
    const phone = await createPhone(({ url }) =>
      url === '/photos' ? buildProblemReply(500, 'internal_error') : {},
    );
    await phone.addPhoto();
    await phone.receiveStock();

    await phone.attemptSync();

    expect(phone.sync.store.getState().mutations).toMatchObject([
      { type: 'addJobPhoto', state: 'pending' },
    ]);
  });

  it('does not hold up the next photo', async () => {
    let uploadCount = 0;
    const phone = await createPhone(() => (++uploadCount === 1 ? undefined : {}));
    await phone.addPhoto();
    await phone.addPhoto();

    await Promise.allSettled([phone.sync.syncPhotos()]);

    expect(phone.getStates()).toEqual(['pending', 'acknowledged']);
  });
});
