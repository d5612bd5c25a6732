import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createMember,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { scratchMark, signedInspection } from '../../../test/inspections.ts';

async function createFixture() {
  const fixture = await createScheduledJob();
  const jobPath = `/jobs/${fixture.job.id}`;
  const getInspection = async () => (await get(fixture.api, jobPath)).inspection;
  return { ...fixture, jobPath, path: `${jobPath}/inspection`, getInspection };
}

describe('PUT /jobs/:id/inspection', () => {
  it('attaches the draft to the job', async () => {
    const { api, path, getInspection } = await createFixture();

    await api.put(path).send({ marks: [scratchMark], notes: 'Half a tank' });

    expect(await getInspection()).toMatchObject({
      marks: [{ x: 50, y: 200, kind: 'scratch', note: 'Below the handle', photoKeys: [] }],
      notes: 'Half a tank',
      signedAt: null,
    });
  });

  it('sends the change in the next pull', async () => {
    const { api, path } = await createFixture();
    const { cursor } = await get(api, '/sync');

    await api.put(path).send({ marks: [], notes: 'Half a tank' });

    const response = await api.get('/sync').query({ cursor });
    expect(response.text).toContain('Half a tank');
  });

  it('keeps the latest draft when an older one arrives after it', async () => {
    const { api, path, getInspection } = await createFixture();
    await api.put(path).set('X-Edited-At', '2030-06-03T14:30:00Z').send({ marks: [], notes: 'B' });

    await api.put(path).set('X-Edited-At', '2030-06-03T14:00:00Z').send({ marks: [], notes: 'A' });

    expect((await getInspection()).notes).toBe('B');
  });

  it('accepts the key of a photo that has not been uploaded yet', async () => {
    const { api, path } = await createFixture();

    const response = await api
      .put(path)
      .send({ marks: [{ ...scratchMark, photoKeys: [randomUUID()] }] });

    expect(response.status).toBe(200);
  });

  it.each([
    ['a mark outside the outline', [{ ...scratchMark, x: 441 }], 'validation_failed'],
    ['an unknown kind', [{ ...scratchMark, kind: 'smell' }], 'validation_failed'],
    ['a malformed photo key', [{ ...scratchMark, photoKeys: ['a.jpg'] }], 'validation_failed'],
    ['41 marks', Array(41).fill(scratchMark), 'too_many_marks'],
  ])('refuses %s', async (_title, marks, expectedCode) => {
    const { api, path } = await createFixture();

    const response = await api.put(path).send({ marks });

    expect([response.status, response.body.code]).toEqual([422, expectedCode]);
  });

  it('refuses a change after signing', async () => {
    const { api, path } = await createFixture();
    await post(api, `${path}/sign`, signedInspection);

    const response = await api.put(path).send({ marks: [] });

    expect([response.status, response.body.code]).toEqual([409, 'inspection_signed']);
  });
});

describe('POST /jobs/:id/inspection/sign', () => {
  it('dates the signature at the time on the phone', async () => {
    const { api, path, getInspection } = await createFixture();

    await api
      .post(`${path}/sign`)
      .set('X-Edited-At', '2030-06-03T14:00:00Z')
      .send(signedInspection);

    expect(await getInspection()).toMatchObject({
      signerName: 'Dana Reyes',
      signature: signedInspection.signature,
      signedAt: '2030-06-03T14:00:00.000Z',
    });
  });

  it('stores what the customer saw instead of a later draft', async () => {
    const { api, path, getInspection } = await createFixture();
    await api.put(path).send({ marks: [], notes: 'From another phone' });

    await api
      .post(`${path}/sign`)
      .set('X-Edited-At', '2030-06-03T14:00:00Z')
      .send(signedInspection);

    expect((await getInspection()).notes).toBe('Half a tank');
  });

  it('accepts one of two simultaneous signatures', async () => {
    const { api, path } = await createFixture();
    const sign = () => api.post(`${path}/sign`).send(signedInspection);

    const responses = await Promise.all([sign(), sign()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('succeeds when retried with the same idempotency key', async () => {
    const { api, path } = await createFixture();
    const key = randomUUID();
    const sign = () => api.post(`${path}/sign`).set('Idempotency-Key', key).send(signedInspection);
    await sign();

    expect((await sign()).status).toBe(200);
  });

  it.each([
    ['a blank name', { signerName: ' ' }, 'validation_failed'],
    ['an empty signature', { signature: [] }, 'validation_failed'],
    ['a point outside the pad', { signature: [[{ x: 601, y: 0 }]] }, 'validation_failed'],
    ['5,001 points', { signature: [Array(5001).fill({ x: 1, y: 1 })] }, 'signature_too_long'],
  ])('refuses %s', async (_title, fields, expectedCode) => {
    const { api, path } = await createFixture();

    const response = await api.post(`${path}/sign`).send({ ...signedInspection, ...fields });

    expect([response.status, response.body.code]).toEqual([422, expectedCode]);
  });
});

describe('access to an inspection', () => {
  it('is open to the assigned detailer', async () => {
    const { api, shop, jobPath, path } = await createFixture();
    const detailer = await createMember(shop.id, 'detailer');
    await api.patch(jobPath).send({ assigneeId: detailer.user.id });

    const response = await detailer.api.post(`${path}/sign`).send(signedInspection);

    expect(response.status).toBe(200);
  });

  it('is closed to another detailer', async () => {
    const { shop, path } = await createFixture();
    const detailer = await createMember(shop.id, 'detailer');

    expect((await detailer.api.put(path).send({ marks: [] })).status).toBe(404);
  });

  it('is closed to another shop', async () => {
    const { path } = await createFixture();
    const otherShop = await createShop();

    expect((await otherShop.api.put(path).send({ marks: [] })).status).toBe(404);
  });
});
