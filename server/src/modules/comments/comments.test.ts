import { describe, expect, it } from 'vitest';
import { createMember, get, post } from '../../../test/factories.ts';
import { createAssignedJob } from '../../../test/jobFactories.ts';

describe('POST /jobs/:id/comments', () => {
  it("syncs a detailer's comment to the owner", async () => {
    const { api, job, detailer } = await createAssignedJob();
    const { cursor } = await get(api, '/sync');

    await post(detailer.api, `/jobs/${job.id}/comments`, { text: 'Chip on the hood' });

    const { changes } = await get(api, `/sync?cursor=${cursor}`);
    expect(changes.jobs[0].comments).toMatchObject([
      { text: 'Chip on the hood', userId: detailer.user.id },
    ]);
  });

  it('orders comments by when they were written, not by arrival', async () => {
    const { api, job } = await createAssignedJob();
    const path = `/jobs/${job.id}/comments`;

    await post(api, path, { text: 'Second' });
    await api.post(path).set('X-Edited-At', '2030-06-03T14:00:00Z').send({ text: 'First' });

    const { comments } = await get(api, `/jobs/${job.id}`);
    expect(comments).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  it('stores a retried comment once', async () => {
    const { api, job } = await createAssignedJob();
    const sendComment = () =>
      api.post(`/jobs/${job.id}/comments`).set('Idempotency-Key', 'key-1').send({ text: 'Hello' });

    await sendComment().expect(201);
    await sendComment().expect(201);

    expect((await get(api, `/jobs/${job.id}`)).comments).toHaveLength(1);
  });

  it.each([
    ['blank text', '  ', 'validation_failed'],
    ['5,001 characters', 'x'.repeat(5001), 'text_too_long'],
  ])('refuses %s', async (_title, text, code) => {
    const { api, job } = await createAssignedJob();

    const response = await api.post(`/jobs/${job.id}/comments`).send({ text });

    expect(response.body.code).toBe(code);
  });

  it('hides the job from a detailer who was never assigned to it', async () => {
    const { shop, job } = await createAssignedJob();
    const otherDetailer = await createMember(shop.id, 'detailer');

    const response = await otherDetailer.api.post(`/jobs/${job.id}/comments`).send({ text: 'Hi' });

    expect(response.status).toBe(404);
  });
});
