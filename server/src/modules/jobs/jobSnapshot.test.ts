import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClientWithVehicle, createStartedJob, get, post } from '../../../test/factories.ts';
import { createWalkIn } from '../../../test/jobFactories.ts';
import type { Job } from './schemas.ts';

describe('a job in progress', () => {
  it('is unchanged by an edit of its SOP', async () => {
    const { api, job, sop } = await createStartedJob();

    await api
      .patch(`/sops/${sop.id}`)
      .send({ title: 'New wash', steps: [{ text: 'Foam' }] })
      .expect(200);

    expect(await get(api, `/jobs/${job.id}`)).toEqual(job);
  });

  it('is unchanged by an edit of its recipe and price', async () => {
    const { api, job, service, product } = await createStartedJob();
    const recipeLines = [{ productId: product.id, rtuAmount: '99', dilutionN: '0' }];

    await api.patch(`/services/${service.id}`).send({ price: '999', recipeLines }).expect(200);

    expect(await get(api, `/jobs/${job.id}`)).toEqual(job);
  });

  it("is unchanged by an edit of its product's cost", async () => {
    const { api, job, product } = await createStartedJob();

    await api.patch(`/products/${product.id}`).send({ costPerContainer: '1' }).expect(200);

    expect(await get(api, `/jobs/${job.id}`)).toEqual(job);
  });

  it('keeps the copied price and recipe of a line whose quantity changes', async () => {
    const { api, job, service } = await createStartedJob();
    await api.patch(`/services/${service.id}`).send({ price: '999', recipeLines: [] }).expect(200);

    const response = await api
      .put(`/jobs/${job.id}/lines/${job.lines[0].id}`)
      .send({ serviceItemId: service.id, qty: 2 });

    expect(response.body).toMatchObject({
      lines: [{ qty: 2, unitPrice: '150' }],
      usages: [{ concentratePlanned: '4' }],
    });
  });
});

describe("a job's lines", () => {
  it('reserves the concentrate of an added line', async () => {
    const { api, job, service, product } = await createStartedJob();

    await api.put(`/jobs/${job.id}/lines/${randomUUID()}`).send({ serviceItemId: service.id });

    expect((await get(api, `/products/${product.id}`)).qtyReserved).toBe('4');
  });

  it('adds the SOP of an added line to the checklist', async () => {
    const { api, job } = await createStartedJob();
    const sop = await post(api, '/sops', { title: 'Wax', steps: [{ text: 'Apply' }] });
    const service = await post(api, '/services', { name: 'Wax', price: '40', sopId: sop.id });

    const response = await api
      .put(`/jobs/${job.id}/lines/${randomUUID()}`)
      .send({ serviceItemId: service.id });

    expect(response.body.sops).toMatchObject([{ title: 'Wash' }, { title: 'Wax' }]);
  });

  it('releases the reservation of a removed line', async () => {
    const { api, job, product } = await createStartedJob();

    await api.delete(`/jobs/${job.id}/lines/${job.lines[0].id}`);

    expect((await get(api, `/products/${product.id}`)).qtyReserved).toBe('0');
  });

  it('ignores an edit that is older than the removal of its line', async () => {
    const { api, job, service } = await createStartedJob();
    const path = `/jobs/${job.id}/lines/${job.lines[0].id}`;
    await api.delete(path);

    const response = await api
      .put(path)
      .set('X-Edited-At', '2030-06-03T14:00:00Z')
      .send({ serviceItemId: service.id, qty: 3 });

    expect(response.body.lines).toEqual([]);
  });

  it('refuses a change after completion', async () => {
    const { api, job } = await createStartedJob();
    await post(api, `/jobs/${job.id}/complete`);

    const response = await api.delete(`/jobs/${job.id}/lines/${job.lines[0].id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'job_completed' });
  });

  it('refuses a 101st line', async () => {
    const fixture = await createStartedJob();
    const line = { description: 'Extra', unitPrice: '1' };
    const job = await createWalkIn(fixture, { lines: Array.from({ length: 100 }, () => line) });

    const response = await fixture.api.put(`/jobs/${job.id}/lines/${randomUUID()}`).send(line);

    expect(response.body.code).toBe('too_many_lines');
  });
});

describe('a line with the snapshot of a phone', () => {
  /** Returns the body of a line that was added when its service was the one on `job`. */
  function createLineBody(job: Job) {
    const { lines, sops, usages } = job;
    return { serviceItemId: lines[0]?.serviceItemId, snapshot: { lines, sops, usages } };
  }

  it('keeps the recipe and SOP that were edited before it arrived', async () => {
    const fixture = await createStartedJob();
    const { api, service, sop } = fixture;
    const emptyJob = await createWalkIn(fixture, {});
    await api.patch(`/services/${service.id}`).send({ recipeLines: [] }).expect(200);
    await api.patch(`/sops/${sop.id}`).send({ title: 'New wash' }).expect(200);

    const response = await api
      .put(`/jobs/${emptyJob.id}/lines/${randomUUID()}`)
      .send(createLineBody(fixture.job));

    expect(response.body).toMatchObject({
      sops: [{ title: 'Wash' }],
      usages: [{ concentratePlanned: '2' }],
    });
  });

  it("is refused when the snapshot has another shop's product", async () => {
    const { api, job, service } = await createStartedJob();
    const otherShop = await createStartedJob();

    const response = await api
      .put(`/jobs/${job.id}/lines/${randomUUID()}`)
      .send({ ...createLineBody(otherShop.job), serviceItemId: service.id });

    expect(response.status).toBe(404);
  });
});

describe('a walk-in', () => {
  it("takes the price, duration and usage of the vehicle's size", async () => {
    const { api, service } = await createStartedJob();
    const sizeOverrides = [{ sizeId: 'suv', price: '190', durationMin: 150, usageFactor: '1.5' }];
    await api.patch(`/services/${service.id}`).send({ sizeOverrides }).expect(200);
    const suv = await createClientWithVehicle(api, { sizeId: 'suv' });

    const job = await createWalkIn({ api, ...suv }, { lines: [{ serviceItemId: service.id }] });

    expect(job).toMatchObject({
      lines: [{ unitPrice: '190', durationMin: 150 }],
      usages: [{ concentratePlanned: '3' }],
    });
  });

  it("refuses another client's vehicle", async () => {
    const fixture = await createStartedJob();
    const { vehicle } = await createClientWithVehicle(fixture.api);

    await expect(createWalkIn({ ...fixture, vehicle }, {})).rejects.toThrow(
      'vehicle_client_mismatch',
    );
  });
});
