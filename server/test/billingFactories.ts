import { createClientWithVehicle, createShop, createStartedJob, post } from './factories.ts';
import { clock, type Api } from './testServer.ts';

/** Creates a shop with a completed, untaxed job of 150.00. */
export async function createCompletedJob() {
  const fixture = await createStartedJob();
  return { ...fixture, job: await post(fixture.api, `/jobs/${fixture.job.id}/complete`) };
}

export async function createInvoicedJob() {
  const fixture = await createCompletedJob();
  return { ...fixture, invoice: await post(fixture.api, `/jobs/${fixture.job.id}/invoices`) };
}

/** Creates a shop with 8.25% tax, labor at 30.00 an hour, and one client with a vehicle. */
export async function createTaxedShop() {
  const owner = await createShop();
  await owner.api
    .patch(`/shops/${owner.shop.id}`)
    .send({ taxRate: '8.25', laborRate: '30' })
    .expect(200);
  const { client, vehicle } = await createClientWithVehicle(owner.api);
  return { ...owner, client, jobFields: { clientId: client.id, vehicleId: vehicle.id } };
}

/** Books a job, works on it for `workedMin` and completes it. Leaves the clock at `completedAt`. */
export async function runJob(
  api: Api,
  fields: object,
  { completedAt = '2030-06-03T15:00:00Z', workedMin = 60 } = {},
) {
  const job = await post(api, '/jobs', { scheduledAt: completedAt, ...fields });
  clock.set(completedAt);
  clock.advance(-workedMin * 60_000);
  await post(api, `/jobs/${job.id}/start`);
  clock.set(completedAt);
  return post(api, `/jobs/${job.id}/complete`);
}
