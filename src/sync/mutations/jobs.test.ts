import { buildSyncPage, createTestRuntime, type FakeApi } from '@test/createTestRuntime';
import { buildJob, buildProduct } from '@test/records';
import { selectMutations } from '../mutationStorage';

const job = buildJob();
const shampoo = buildProduct();
const dressing = buildProduct();

async function createPhone(answerWrite: FakeApi = () => undefined) {
  const { sync, storage } = await createTestRuntime({
    records: { jobs: [job], products: [shampoo, dressing] },
    fakeApi: (request) =>
      request.method === 'get' ? { data: buildSyncPage() } : answerWrite(request),
  });
  return {
    sync,
    setUsage: (concentrateUsed: string, productId = shampoo.id) =>
      sync.mutate('setUsage', { jobId: job.id, productId, concentrateUsed }),
    getStoredPayloads: async () => (await selectMutations(storage)).map(({ payload }) => payload),
  };
}

describe('setUsage', () => {
  it('stores a run of taps as one mutation', async () => {
    const phone = await createPhone();

    await Promise.all(['1', '2', '3'].map((amount) => phone.setUsage(amount)));

    expect(await phone.getStoredPayloads()).toMatchObject([{ concentrateUsed: '3' }]);
  });

  it("keeps another product's amount", async () => {
    const phone = await createPhone();

    await phone.setUsage('1', dressing.id);
    await phone.setUsage('2');

    expect(await phone.getStoredPayloads()).toMatchObject([
      { concentrateUsed: '1' },
      { concentrateUsed: '2' },
    ]);
  });

  it('sends a tap that superseded a request in flight', async () => {
    const sentAmounts: string[] = [];
    const phone = await createPhone(async ({ data }) => {
      sentAmounts.push(JSON.parse(data).concentrateUsed);
      if (sentAmounts.length === 1) await phone.setUsage('2');
      return { data: {} };
    });
    await phone.setUsage('1');

    await phone.sync.syncRecords();

    expect(sentAmounts).toEqual(['1', '2']);
  });
});
