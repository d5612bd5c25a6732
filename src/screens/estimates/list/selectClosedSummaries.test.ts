import { createTestDatabase } from '@test/createTestDatabase';
import { openStorage } from '@/storage/storage';
import { selectClosedSummaries } from './selectClosedSummaries';

it('reads a covering index instead of the records', async () => {
  const storage = await openStorage(createTestDatabase());
  const query = jest.spyOn(storage, 'query');
  await selectClosedSummaries(storage);

  const [plan] = await storage.query(`EXPLAIN QUERY PLAN ${query.mock.calls[0][0]}`);

  expect(plan.detail).toContain('COVERING INDEX closed_estimate_summaries');
});
