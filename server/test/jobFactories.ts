import { createMember, createStartedJob, post } from './factories.ts';

/** Assigns the fixture's job to a new detailer, and returns the fixture with that detailer. */
export async function assignNewDetailer<Fixture extends JobFixture>(fixture: Fixture) {
  const detailer = await createMember(fixture.shop.id, 'detailer');
  await fixture.api
    .patch(`/jobs/${fixture.job.id}`)
    .send({ assigneeId: detailer.user.id })
    .expect(200);
  return { ...fixture, detailer };
}

/** Creates a started job that is assigned to a new detailer. */
export async function createAssignedJob() {
  return assignNewDetailer(await createStartedJob());
}

/** Books a job for the fixture's client and vehicle, without an estimate. */
export function createWalkIn(
  { api, client, vehicle }: Pick<JobFixture, 'api' | 'client' | 'vehicle'>,
  fields: object,
) {
  return post(api, '/jobs', {
    clientId: client.id,
    vehicleId: vehicle.id,
    scheduledAt: '2030-06-04T14:00:00Z',
    lines: [],
    ...fields,
  });
}

export type JobFixture = Awaited<ReturnType<typeof createAssignedJob>>;
