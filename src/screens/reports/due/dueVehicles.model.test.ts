import { buildCompletedJob, createJobHistory } from '@test/billingRecords';
import { buildClient, buildJob, buildService, buildVehicle } from '@test/records';
import type { Service } from '@/backend/types';
import { EMPTY_REPLICA, mergeChanges, type RecordChanges } from '@/sync/replica';
import { getBookedKeys, getDueVehicles } from './dueVehicles.model';
import { listLastServices } from './lastServices';

const client = buildClient();
const vehicle = buildVehicle({ clientId: client.id });
const wash = buildService({ name: 'Wash', repeatIntervalDays: 30 });
const detail = buildService({ name: 'Detail', repeatIntervalDays: 35 });

function getJobFields(service: Service) {
  const lines = buildJob().lines.map((line) => ({ ...line, serviceItemId: service.id }));
  return { vehicleId: vehicle.id, lines };
}

function buildWash(completedAt: string) {
  return buildCompletedJob({ ...getJobFields(wash), completedAt });
}

describe('listLastServices', () => {
  const storedJobs = [buildWash('2026-06-02T03:00:00.000Z'), buildWash('2026-05-01T15:00:00.000Z')];

  it("gives the latest date in the shop's time zone", async () => {
    const history = await createJobHistory(storedJobs);

    expect(await listLastServices(history, [wash.id])).toMatchObject([{ date: '2026-06-01' }]);
  });

  it('counts a queued completion', async () => {
    const history = await createJobHistory(storedJobs, [buildWash('2026-07-01T15:00:00.000Z')]);

    expect(await listLastServices(history, [wash.id])).toMatchObject([{ date: '2026-07-01' }]);
  });
});

describe('getDueVehicles', () => {
  function listDueVehicles(doneServices: Service[], changes: RecordChanges = {}) {
    const records = {
      clients: [client],
      vehicles: [vehicle],
      services: [wash, detail],
      ...changes,
    };
    const lastServices = doneServices.map(({ id }) => ({
      vehicleId: vehicle.id,
      serviceId: id,
      date: '2026-06-01',
    }));
    const replica = mergeChanges(EMPTY_REPLICA, records);
    return getDueVehicles(lastServices, replica, getBookedKeys(replica), '2026-07-10');
  }

  it('lists a vehicle whose interval has passed', () => {
    expect(listDueVehicles([wash])).toMatchObject([{ status: 'due', overdueDays: 9 }]);
  });

  it('lists a vehicle once with all its due services', () => {
    expect(listDueVehicles([wash, detail])).toMatchObject([
      { services: [{ name: 'Detail' }, { name: 'Wash' }] },
    ]);
  });

  it('leaves out a service that is booked', () => {
    expect(listDueVehicles([wash], { jobs: [buildJob(getJobFields(wash))] })).toEqual([]);
  });

  it('leaves out an archived vehicle', () => {
    const vehicles = [{ ...vehicle, archivedAt: '2026-06-20T15:00:00.000Z' }];

    expect(listDueVehicles([wash], { vehicles })).toEqual([]);
  });
});
