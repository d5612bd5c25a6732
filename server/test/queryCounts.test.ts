import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { createClientWithVehicle, createProduct, createShop, post } from './factories.ts';

/** Creates a shop with `rowCount` products, clients and jobs, and a recipe of as many lines. */
async function createShopWithRows(rowCount: number) {
  const { api } = await createShop();
  const recipeLines = [];
  for (let index = 0; index < rowCount; index += 1) {
    recipeLines.push({
      productId: (await createProduct(api, { name: `Product ${index}` })).id,
      rtuAmount: '1',
    });
  }
  const service = await post(api, '/services', { name: 'Wash', price: '10', recipeLines });
  let job, jobInput;
  for (let index = 0; index < rowCount; index += 1) {
    const { client, vehicle } = await createClientWithVehicle(api);
    const lines = recipeLines.map(() => ({ serviceItemId: service.id }));
    jobInput = {
      clientId: client.id,
      vehicleId: vehicle.id,
      lines,
      scheduledAt: '2030-06-03T15:00:00Z',
    };
    job = await post(api, '/jobs', jobInput);
    await post(api, `/jobs/${job.id}/start`);
    await post(api, `/jobs/${job.id}/complete`);
  }
  job = await post(api, '/jobs', jobInput);
  await post(api, `/jobs/${job.id}/start`);
  return { api, job, jobInput, recipeLines };
}

const [smallShop, largeShop] = [await createShopWithRows(2), await createShopWithRows(8)];

async function countQueries(sendRequest, shop) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const { ok } = await sendRequest(shop);
  const queryCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return { ok, queryCount };
}

describe("a route's query count does not grow with its rows", () => {
  it.each([
    ['GET /sync', ({ api }) => api.get('/sync')],
    ['GET /products', ({ api }) => api.get('/products')],
    ['GET /jobs', ({ api }) => api.get('/jobs')],
    ['GET /activity', ({ api }) => api.get('/activity')],
    ['GET /reports', ({ api }) => api.get('/reports?from=2030-06-01&to=2030-06-30')],
    ['GET /inventory/export', ({ api }) => api.get('/inventory/export')],
    [
      'POST /services',
      ({ api, recipeLines }) =>
        api.post('/services').send({ name: 'New', price: '1', recipeLines }),
    ],
    ['POST /estimates', ({ api, jobInput }) => api.post('/estimates').send(jobInput)],
    ['POST /jobs', ({ api, jobInput }) => api.post('/jobs').send(jobInput)],
    ['POST /jobs/:id/complete', ({ api, job }) => api.post(`/jobs/${job.id}/complete`)],
  ])('%s', async (_title, sendRequest) => {
    const { queryCount } = await countQueries(sendRequest, smallShop);

    expect(await countQueries(sendRequest, largeShop)).toEqual({ ok: true, queryCount });
  });
});
