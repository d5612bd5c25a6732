import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createInventoryCsv, importCsv, listItems } from '../../../test/csvImports.ts';
import {
  createClientWithVehicle,
  createProduct,
  createShop,
  post,
} from '../../../test/factories.ts';
import { clock, dependencies } from '../../../test/testServer.ts';
import { sumDecimals } from '../../domain/decimal.ts';
import { isJobOpen } from '../../domain/jobs.ts';

const MINUTE_MS = 60_000;

const operationArbitrary = fc.record({
  type: fc.constantFrom(
    ...['receive', 'adjust', 'count', 'editQuantity', 'import', 'changeUnit'],
    ...['book', 'book', 'addLine', 'removeLine', 'setUsage', 'complete', 'complete', 'cancel'],
  ),
  productIndex: fc.nat(2),
  jobIndex: fc.nat(3),
  amount: fc.integer({ min: 1, max: 300_000 }).map((thousandths) => String(thousandths / 1000)),
  /** How long the operation waited on a phone before it arrived. */
  delayMinutes: fc.constantFrom(0, 0, 15, 90),
});

/** Two products are in a recipe. The third is in none, so its unit can change until a job uses it. */
async function createFixture() {
  const { api } = await createShop();
  const products = await Promise.all(['A', 'B', 'C'].map((sku) => createProduct(api, { sku })));
  const service = await post(api, '/services', {
    name: 'Full Detail',
    price: '150',
    durationMin: 60,
    recipeLines: [
      { productId: products[0].id, rtuAmount: '32', dilutionN: '10' },
      { productId: products[1].id, rtuAmount: '100', dilutionN: '2' },
    ],
  });
  const { client, vehicle } = await createClientWithVehicle(api);
  const newJob = {
    clientId: client.id,
    vehicleId: vehicle.id,
    scheduledAt: '2030-06-04T14:00:00Z',
    lines: [{ serviceItemId: service.id }],
  };
  return { api, products, service, newJob, jobs: [await post(api, '/jobs', newJob)] };
}

async function applyOperation({ api, products, service, newJob, jobs }, operation) {
  const { amount } = operation;
  const { id: productId, sku } = products[operation.productIndex];
  const job = jobs[operation.jobIndex % jobs.length];
  const editedAtMs = dependencies.getNow().getTime() - operation.delayMinutes * MINUTE_MS;

  async function send(method: string, path: string, body?: object) {
    const response = await api[method](path)
      .set('X-Edited-At', new Date(editedAtMs).toISOString())
      .send(body);
    // A 409 is an operation that the record's state forbids, such as cancelling a completed job.
    expect(response.ok || response.status === 409, response.text).toBe(true);
    return response.body;
  }

  const postMovement = (fields) => send('post', '/stock-movements', { productId, ...fields });
  const handlers = {
    receive: () => postMovement({ reason: 'restock', delta: amount }),
    adjust: () => postMovement({ reason: 'adjust', delta: `-${amount}` }),
    count: () => postMovement({ reason: 'adjust', countedQty: amount }),
    editQuantity: () => send('patch', `/products/${productId}`, { qtyOnHand: amount }),
    import: () => importCsv(api, createInventoryCsv(`${sku},Imported,,,,,,${amount},,`)),
    changeUnit: () =>
      send('patch', `/products/${products[2].id}`, {
        unit: operation.jobIndex % 2 ? 'ml' : 'oz',
        containerSize: '500',
        qtyOnHand: amount,
        reorderLevel: '0',
      }),
    book: async () => jobs.push(await send('post', '/jobs', newJob)),
    addLine: () =>
      send('put', `/jobs/${job.id}/lines/${crypto.randomUUID()}`, {
        serviceItemId: service.id,
        qty: 2,
      }),
    removeLine: () => send('delete', `/jobs/${job.id}/lines/${job.lines[0].id}`),
    setUsage: () => send('put', `/jobs/${job.id}/usage/${productId}`, { concentrateUsed: amount }),
    complete: async () => {
      await send('post', `/jobs/${job.id}/start`);
      await send('post', `/jobs/${job.id}/complete`);
    },
    cancel: () => send('post', `/jobs/${job.id}/cancel`),
  };
  await handlers[operation.type]();
}

function sumByProduct(entries, productId: string, field: string) {
  const amounts = entries
    .filter((entry) => entry.productId === productId)
    .map((entry) => entry[field]);
  return sumDecimals(amounts).toFixed();
}

it('keeps qtyOnHand at the sum of movements and qtyReserved at the sum over open jobs', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 10, maxLength: 25 }),
    async (operations) => {
      const fixture = await createFixture();
      for (const operation of operations) {
        clock.advance(10 * MINUTE_MS);
        await applyOperation(fixture, operation);
      }

      const movements = await listItems(fixture.api, '/stock-movements');
      const openJobs = (await listItems(fixture.api, '/jobs')).filter(isJobOpen);
      const openUsages = openJobs.flatMap((job) => job.usages);
      for (const { id, qtyOnHand, qtyReserved } of await listItems(fixture.api, '/products')) {
        expect({ qtyOnHand, qtyReserved }).toEqual({
          qtyOnHand: sumByProduct(movements, id, 'delta'),
          qtyReserved: sumByProduct(openUsages, id, 'concentratePlanned'),
        });
      }
    },
  );

  await fc.assert(property, { seed: 20300603, numRuns: 20 });
}, 120_000);
