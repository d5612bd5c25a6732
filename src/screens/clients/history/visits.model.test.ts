import { createTestRuntime } from '@test/createTestRuntime';
import { buildJob } from '@test/records';
import { selectVisits } from './selectVisits';
import { calculateLifetimeValue, mergeVisits } from './visits.model';

const clientId = 'client-1';
const completed = {
  clientId,
  status: 'completed',
  completedAt: '2026-06-02T16:00:00.000Z',
} as const;

it("totals only the client's completed jobs, after discounts and before tax", async () => {
  const jobs = [
    buildJob({ ...completed, discount: '10.5', taxRate: '8' }),
    buildJob(completed),
    buildJob({ ...completed, clientId: 'client-2' }),
    buildJob({ clientId }),
    buildJob({ clientId, status: 'cancelled', cancelledAt: completed.completedAt }),
  ];
  const { storage } = await createTestRuntime({ records: { jobs } });

  const visits = await selectVisits(storage, clientId);

  expect(calculateLifetimeValue(visits, 'USD').toFixed(2)).toBe('289.50');
});

it('counts a job that is both stored and loaded once', () => {
  const job = buildJob(completed);

  expect(mergeVisits([job], [job])).toHaveLength(1);
});

it('puts a job completed offline before the stored ones', () => {
  const storedJob = buildJob({ ...completed, id: 'stored' });
  const offlineJob = buildJob({
    ...completed,
    id: 'offline',
    completedAt: '2026-06-03T16:00:00.000Z',
  });

  expect(mergeVisits([storedJob], [offlineJob]).map(({ id }) => id)).toEqual(['offline', 'stored']);
});
