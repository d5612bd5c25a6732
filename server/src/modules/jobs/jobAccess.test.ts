import { describe, expect, it } from 'vitest';
import { createMember, createUser, get } from '../../../test/factories.ts';
import { createAssignedJob, createWalkIn, type JobFixture } from '../../../test/jobFactories.ts';
import { dependencies } from '../../../test/testServer.ts';
import { updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { createShopScope, getShop } from '../shops/service.ts';
import { memberships } from '../team/tables.ts';

async function createRemovedMemberId({ shop }: JobFixture) {
  const { user } = await createMember(shop.id, 'detailer');
  const scope = createShopScope(dependencies, await getShop(dependencies, shop.id), null);
  return writeShop(scope, async (write) => {
    await updateRecord(write, memberships, user.id, { archivedAt: write.editedAt });
    return user.id;
  });
}

describe('a detailer', () => {
  it('lists only the jobs assigned to them', async () => {
    const fixture = await createAssignedJob();
    await createWalkIn(fixture, {});

    const { items } = await get(fixture.detailer.api, '/jobs');

    expect(items).toMatchObject([{ id: fixture.job.id }]);
  });

  it('gets a job without any amount of money', async () => {
    const { job, detailer } = await createAssignedJob();

    const response = await detailer.api.get(`/jobs/${job.id}`).expect(200);

    expect(response.text).not.toMatch(/price|cost|discount|taxRate|laborRate|payments|invoices/i);
  });

  it('cannot book, edit, cancel or change the lines of a job', async () => {
    const { job, detailer } = await createAssignedJob();

    const responses = [
      await detailer.api.post('/jobs').send({}),
      await detailer.api.patch(`/jobs/${job.id}`).send({ notes: 'Mine' }),
      await detailer.api.post(`/jobs/${job.id}/cancel`),
      await detailer.api.delete(`/jobs/${job.id}/lines/${job.lines[0].id}`),
    ];

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403]);
  });

  it('cannot start a job that is not assigned to them', async () => {
    const fixture = await createAssignedJob();
    const otherJob = await createWalkIn(fixture, {});

    const response = await fixture.detailer.api.post(`/jobs/${otherJob.id}/start`);

    expect(response.status).toBe(404);
  });

  it('does not receive another job by repeating an idempotency key', async () => {
    const fixture = await createAssignedJob();
    const otherJob = await createWalkIn(fixture, {});
    const startJob = (id: string) =>
      fixture.detailer.api.post(`/jobs/${id}/start`).set('Idempotency-Key', 'key-1');
    await startJob(fixture.job.id);

    const response = await startJob(otherJob.id);

    expect(response.body.id).toBe(fixture.job.id);
  });

  it('receives a tombstone for a job that was reassigned', async () => {
    const { api, job, detailer } = await createAssignedJob();
    const { cursor } = await get(detailer.api, '/sync');

    await api.patch(`/jobs/${job.id}`).send({ assigneeId: null });

    const { tombstones } = await get(detailer.api, `/sync?cursor=${cursor}`);
    expect(tombstones).toEqual([{ collection: 'jobs', id: job.id }]);
  });
});

describe('assignment', () => {
  it('refuses a user who is not a member', async () => {
    const fixture = await createAssignedJob();
    const { user } = await createUser();

    await expect(createWalkIn(fixture, { assigneeId: user.id })).rejects.toThrow(
      'assignee_not_active',
    );
  });

  it('refuses a removed member', async () => {
    const fixture = await createAssignedJob();
    const assigneeId = await createRemovedMemberId(fixture);

    const response = await fixture.api.patch(`/jobs/${fixture.job.id}`).send({ assigneeId });

    expect(response.body).toMatchObject({ status: 422, code: 'assignee_not_active' });
  });

  it('leaves the job unassigned when the member was removed after the offline edit', async () => {
    const fixture = await createAssignedJob();
    const { api, client, vehicle } = fixture;
    const assigneeId = await createRemovedMemberId(fixture);

    const response = await api.post('/jobs').set('X-Edited-At', '2030-06-03T14:00:00Z').send({
      clientId: client.id,
      vehicleId: vehicle.id,
      scheduledAt: '2030-06-04T14:00:00Z',
      lines: [],
      assigneeId,
    });

    expect(response.body).toMatchObject({ status: 'scheduled', assigneeId: null });
  });
});
