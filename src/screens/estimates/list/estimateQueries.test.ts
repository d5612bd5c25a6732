import { buildSyncPage } from '@test/createTestRuntime';
import { createTestDatabase } from '@test/createTestDatabase';
import { buildEstimate } from '@test/records';
import type { Estimate } from '@/backend/types';
import { openStorage } from '@/storage/storage';
import { createPageStatements } from '@/sync/recordStorage';
import { countEstimates, listEstimates } from './estimateQueries';

const [first, second, third] = [1, 2, 3].map((number) =>
  buildEstimate({ number, status: 'declined', createdAt: `2026-06-0${number}T12:00:00.000Z` }),
);
const draft = buildEstimate({ number: 4, createdAt: '2026-05-01T12:00:00.000Z' });

async function createHistory(storedEstimates: Estimate[], loadedEstimates: Estimate[] = []) {
  const storage = await openStorage(createTestDatabase());
  await storage.write(
    createPageStatements(buildSyncPage({ changes: { estimates: storedEstimates } })),
  );
  return {
    storage,
    loadedEstimates: new Map(loadedEstimates.map((estimate) => [estimate.id, estimate])),
    today: '2026-06-10',
  };
}

describe('listEstimates', () => {
  it.each([
    ['lists open estimates, then the newest closed ones', {}, [4, 3, 2]],
    ['filters by status', { status: 'declined' } as const, [3, 2, 1]],
    ['filters by client', { clientId: first.clientId }, [1]],
    ['finds a number', { search: { vehicleIds: [], number: 2 } }, [2]],
    [
      'finds the estimates of vehicles',
      { search: { vehicleIds: [first.vehicleId, draft.vehicleId], number: null } },
      [4, 1],
    ],
  ])('%s', async (_title, filter, expectedNumbers) => {
    const history = await createHistory([first, second, third, draft], [draft]);

    const estimates = await listEstimates(history, filter, 3);

    expect(estimates.map(({ number }) => number)).toEqual(expectedNumbers);
  });

  it('leaves out a stored estimate whose deletion is queued', async () => {
    const history = await createHistory([first], [{ ...first, archivedAt: first.createdAt }]);

    expect(await listEstimates(history, {}, 30)).toEqual([]);
  });
});

describe('countEstimates', () => {
  it('counts an estimate that is both stored and loaded once', async () => {
    const history = await createHistory([first, second, draft], [first, draft]);

    expect(await countEstimates(history, null)).toMatchObject({ all: 3, declined: 2, draft: 1 });
  });
});
