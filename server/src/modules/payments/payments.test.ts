import { describe, expect, it } from 'vitest';
import { createCompletedJob } from '../../../test/billingFactories.ts';
import { createScheduledJob, createShop, get, post } from '../../../test/factories.ts';
import { assignNewDetailer } from '../../../test/jobFactories.ts';
import { clock } from '../../../test/testServer.ts';

const cashPayment = { amount: '50', method: 'cash' };

describe('recording a payment', () => {
  it('adds a deposit to a job that has not started', async () => {
    const { api, job } = await createScheduledJob();

    await post(api, `/jobs/${job.id}/payments`, { ...cashPayment, reference: 'Till 2' });

    expect((await get(api, `/jobs/${job.id}`)).payments).toMatchObject([
      { amount: '50', method: 'cash', reference: 'Till 2', voidedAt: null },
    ]);
  });

  it('applies once for 10 simultaneous requests with one idempotency key', async () => {
    const { api, job } = await createCompletedJob();

    await Promise.all(
      Array.from({ length: 10 }, () =>
        api
          .post(`/jobs/${job.id}/payments`)
          .set('Idempotency-Key', 'k1')
          .send(cashPayment)
          .expect(201),
      ),
    );

    expect((await get(api, `/jobs/${job.id}`)).payments).toHaveLength(1);
  });

  it('dates the payment by the time of the edit', async () => {
    const { api, job } = await createCompletedJob();

    const response = await api
      .post(`/jobs/${job.id}/payments`)
      .set('X-Edited-At', '2030-06-03T09:00:00.000Z')
      .send(cashPayment);

    expect(response.body.paidAt).toBe('2030-06-03T09:00:00.000Z');
  });

  it.each([
    ['2030-05-30T12:00:00Z', '2030-05-30T12:00:00.000Z'],
    ['2031-01-01T00:00:00Z', '2030-06-03T15:00:00.000Z'],
  ])('stores the date %s as %s', async (paidAt, expected) => {
    const { api, job } = await createCompletedJob();

    const payment = await post(api, `/jobs/${job.id}/payments`, { ...cashPayment, paidAt });

    expect(payment.paidAt).toBe(expected);
  });

  it('keeps a payment that arrives after the job was cancelled', async () => {
    const { api, job } = await createScheduledJob();
    await post(api, `/jobs/${job.id}/cancel`);

    const response = await api.post(`/jobs/${job.id}/payments`).send(cashPayment);

    expect(response.status).toBe(201);
  });

  it.each(['0', '-5', '10.005', 'ten'])('refuses the amount %s', async (amount) => {
    const { api, job } = await createCompletedJob();

    const response = await api.post(`/jobs/${job.id}/payments`).send({ amount, method: 'cash' });

    expect(response.status).toBe(422);
  });

  it('sends the changed job in the next pull', async () => {
    const { api, job } = await createCompletedJob();
    const { cursor } = await get(api, '/sync');

    await post(api, `/jobs/${job.id}/payments`, cashPayment);

    const { changes } = await get(api, `/sync?cursor=${cursor}`);
    expect(changes.jobs).toMatchObject([{ payments: [{ amount: '50' }] }]);
  });
});

describe('voiding a payment', () => {
  it('keeps the first void time when it is repeated', async () => {
    const { api, job } = await createCompletedJob();
    const payment = await post(api, `/jobs/${job.id}/payments`, cashPayment);
    await post(api, `/payments/${payment.id}/void`);
    clock.advance(60_000);

    await post(api, `/payments/${payment.id}/void`);

    expect((await get(api, `/jobs/${job.id}`)).payments).toMatchObject([
      { amount: '50', voidedAt: '2030-06-03T15:00:00.000Z' },
    ]);
  });

  it("gives 404 for another shop's payment", async () => {
    const { api, job } = await createCompletedJob();
    const payment = await post(api, `/jobs/${job.id}/payments`, cashPayment);
    const otherShop = await createShop();

    const response = await otherShop.api.post(`/payments/${payment.id}/void`);

    expect(response.status).toBe(404);
  });
});

describe('a detailer', () => {
  it('cannot record a payment on their own job', async () => {
    const { detailer, job } = await assignNewDetailer(await createCompletedJob());

    const response = await detailer.api.post(`/jobs/${job.id}/payments`).send(cashPayment);

    expect(response.status).toBe(403);
  });

  it.each(['payments', 'invoices'])('pulls their job without %s', async (field) => {
    const { api, detailer, job } = await assignNewDetailer(await createCompletedJob());
    await post(api, `/jobs/${job.id}/payments`, cashPayment);
    await post(api, `/jobs/${job.id}/invoices`);

    const { changes } = await get(detailer.api, '/sync');

    expect(changes.jobs[0]).not.toHaveProperty(field);
  });
});
