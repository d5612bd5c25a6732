import { describe, expect, it } from 'vitest';
import {
  createDraftEstimate,
  createScheduledJob,
  createSentEstimate,
  get,
  post,
} from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

const acceptance = { scheduledAt: '2030-07-10T14:00:00.000Z' };

// The fixture is valid until 2030-07-03 in Chicago, where that day ends at 05:00 UTC.
const LAST_VALID_INSTANT = '2030-07-04T04:59:59.000Z';
const FIRST_EXPIRED_INSTANT = '2030-07-04T05:00:00.000Z';

describe('accepting an estimate', () => {
  it('creates a scheduled job', async () => {
    const { api, estimate } = await createSentEstimate();

    const { jobId } = await post(api, `/estimates/${estimate.id}/accept`, acceptance);

    expect(await get(api, `/jobs/${jobId}`)).toMatchObject({
      status: 'scheduled',
      scheduledAt: '2030-07-10T14:00:00.000Z',
      lines: [{ description: 'Full Detail', qty: 1, unitPrice: '150' }],
    });
  });

  it('makes one job and one reservation from 20 simultaneous accepts', async () => {
    const { api, estimate, product } = await createSentEstimate();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        api.post(`/estimates/${estimate.id}/accept`).send(acceptance),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect((await get(api, '/jobs')).items).toHaveLength(1);
    expect((await get(api, `/products/${product.id}`)).qtyReserved).toBe('2');
  });

  it('refuses a draft', async () => {
    const { api, estimate } = await createDraftEstimate();

    const response = await api.post(`/estimates/${estimate.id}/accept`).send(acceptance);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_not_sent' });
  });

  it('refuses a declined estimate', async () => {
    const { api, estimate } = await createSentEstimate();
    await post(api, `/estimates/${estimate.id}/decline`);

    const response = await api.post(`/estimates/${estimate.id}/accept`).send(acceptance);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_already_declined' });
  });
});

describe('declining an estimate', () => {
  it('refuses an accepted estimate', async () => {
    const { api, estimate } = await createScheduledJob();

    const response = await api.post(`/estimates/${estimate.id}/decline`);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_already_accepted' });
  });
});

describe('marking an estimate as given in person', () => {
  it('keeps the draft when another phone edited it after the handover', async () => {
    const { api, estimate } = await createDraftEstimate();
    clock.set('2030-06-03T17:00:00Z');
    await api.patch(`/estimates/${estimate.id}`).send({ discount: '10' }).expect(200);

    const response = await api
      .post(`/estimates/${estimate.id}/mark-sent`)
      .set('X-Edited-At', '2030-06-03T16:00:00Z');

    expect(response.body.status).toBe('draft');
  });
});

describe('expiry', () => {
  it.each([
    [LAST_VALID_INSTANT, 'sent'],
    [FIRST_EXPIRED_INSTANT, 'expired'],
  ])("follows the shop's time zone: at %s the status is %s", async (instant, expectedStatus) => {
    const { api, estimate } = await createSentEstimate();

    clock.set(instant);

    expect((await get(api, `/estimates/${estimate.id}`)).status).toBe(expectedStatus);
  });

  it('refuses to accept an expired estimate', async () => {
    const { api, estimate } = await createSentEstimate();
    clock.set(FIRST_EXPIRED_INSTANT);

    const response = await api.post(`/estimates/${estimate.id}/accept`).send(acceptance);

    expect(response.body).toMatchObject({ status: 409, code: 'estimate_expired' });
  });

  it('keeps an acceptance made offline in time that arrives late', async () => {
    const { api, estimate } = await createSentEstimate();
    clock.set('2030-07-06T12:00:00Z');

    const response = await api
      .post(`/estimates/${estimate.id}/accept`)
      .set('X-Edited-At', LAST_VALID_INSTANT)
      .send(acceptance);

    expect(response.body.status).toBe('accepted');
  });
});

describe('renewing an estimate', () => {
  it('makes an expired estimate a draft that is valid for 30 days', async () => {
    const { api, estimate } = await createSentEstimate();
    clock.set(FIRST_EXPIRED_INSTANT);

    const renewedEstimate = await post(api, `/estimates/${estimate.id}/renew`);

    expect(renewedEstimate).toMatchObject({ status: 'draft', validUntil: '2030-08-03' });
  });

  it('leaves an estimate that is still valid unchanged', async () => {
    const { api, estimate } = await createSentEstimate();
    clock.set(LAST_VALID_INSTANT);

    const renewedEstimate = await post(api, `/estimates/${estimate.id}/renew`);

    expect(renewedEstimate).toMatchObject({ status: 'sent', validUntil: '2030-07-03' });
  });
});
