import { describe, expect, it } from 'vitest';
import { get, post } from '../../../test/factories.ts';
import { createAssignedJob, type JobFixture } from '../../../test/jobFactories.ts';

const EARLIER_INSTANT = '2030-06-03T14:00:00.000Z';

function getStepPath({ job }: JobFixture) {
  return `/jobs/${job.id}/step-checks/${job.sops[0].steps[0].id}`;
}

function getUsagePath({ job, product }: JobFixture) {
  return `/jobs/${job.id}/usage/${product.id}`;
}

describe('ticks and usage', () => {
  it('records who ticked a step and when', async () => {
    const fixture = await createAssignedJob();
    const { api, job, detailer } = fixture;

    await detailer.api
      .put(getStepPath(fixture))
      .set('X-Edited-At', EARLIER_INSTANT)
      .send({ isDone: true });

    expect((await get(api, `/jobs/${job.id}`)).stepChecks).toMatchObject([
      { doneBy: detailer.user.id, doneAt: '2030-06-03T14:00:00.000Z' },
    ]);
  });

  it('keeps an untick when an older tick arrives later', async () => {
    const fixture = await createAssignedJob();
    await fixture.api.put(getStepPath(fixture)).send({ isDone: false });

    const response = await fixture.detailer.api
      .put(getStepPath(fixture))
      .set('X-Edited-At', EARLIER_INSTANT)
      .send({ isDone: true });

    expect(response.body.isDone).toBe(false);
  });

  it('keeps a usage amount when an older one arrives later', async () => {
    const fixture = await createAssignedJob();
    await fixture.api.put(getUsagePath(fixture)).send({ concentrateUsed: '5' });

    const response = await fixture.detailer.api
      .put(getUsagePath(fixture))
      .set('X-Edited-At', EARLIER_INSTANT)
      .send({ concentrateUsed: '9' });

    expect(response.body.concentrateUsed).toBe('5');
  });

  it('refuses a step that is not in the job', async () => {
    const { api, job } = await createAssignedJob();

    const response = await api.put(`/jobs/${job.id}/step-checks/${job.id}`).send({ isDone: true });

    expect(response.body.code).toBe('step_not_found');
  });

  it('refuses a negative usage amount', async () => {
    const fixture = await createAssignedJob();

    const response = await fixture.api.put(getUsagePath(fixture)).send({ concentrateUsed: '-1' });

    expect(response.status).toBe(422);
  });
});

describe('late work', () => {
  it.each([
    [
      'reassignment',
      ({ api, job }: JobFixture) => api.patch(`/jobs/${job.id}`).send({ assigneeId: null }),
    ],
    ['completion', ({ api, job }: JobFixture) => api.post(`/jobs/${job.id}/complete`)],
    ['cancellation', ({ api, job }: JobFixture) => api.post(`/jobs/${job.id}/cancel`)],
  ])('is kept after %s', async (_title, changeJob) => {
    const fixture = await createAssignedJob();
    const { api, job, detailer } = fixture;
    await changeJob(fixture).expect(200);

    await detailer.api.put(getStepPath(fixture)).send({ isDone: true });
    await detailer.api.put(getUsagePath(fixture)).send({ concentrateUsed: '7' });
    await post(detailer.api, `/jobs/${job.id}/comments`, { text: 'Done' });

    expect(await get(api, `/jobs/${job.id}`)).toMatchObject({
      stepChecks: [{ doneBy: detailer.user.id }],
      usages: [{ concentrateUsed: '7' }],
      comments: [{ text: 'Done' }],
    });
  });

  it('moves no stock for usage on a cancelled job', async () => {
    const fixture = await createAssignedJob();
    const { api, job, product } = fixture;
    await post(api, `/jobs/${job.id}/cancel`);

    await api.put(getUsagePath(fixture)).send({ concentrateUsed: '7' });

    expect((await get(api, `/products/${product.id}`)).qtyOnHand).toBe('256');
  });

  it('tells a former assignee why they cannot complete the job', async () => {
    const { api, job, detailer } = await createAssignedJob();
    await api.patch(`/jobs/${job.id}`).send({ assigneeId: null });

    const response = await detailer.api.post(`/jobs/${job.id}/complete`);

    expect(response.body).toMatchObject({ status: 409, code: 'job_reassigned' });
  });

  it('stores the earlier of two starts', async () => {
    const { job, detailer } = await createAssignedJob();

    const response = await detailer.api
      .post(`/jobs/${job.id}/start`)
      .set('X-Edited-At', EARLIER_INSTANT);

    expect(response.body.startedAt).toBe('2030-06-03T14:00:00.000Z');
  });
});
