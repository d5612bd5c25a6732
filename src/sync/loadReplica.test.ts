import { createTestRuntime } from '@test/createTestRuntime';
import { buildEstimate } from '@test/records';

const expiredFields = { status: 'sent', validUntil: '2020-01-01' } as const;
const at = '2020-01-01T12:00:00.000Z';

it.each([
  ['leaves out an expired estimate', expiredFields, 0],
  ['leaves out a deleted draft', { archivedAt: at }, 0],
  ['loads an estimate that awaits a reply', { status: 'sent' } as const, 1],
  ['loads a draft that is past its validity', { validUntil: '2020-01-01' }, 1],
  [
    'loads an old estimate whose reply the shop has not acted on',
    { ...expiredFields, clientReply: { decision: 'accepted', note: '', at } } as const,
    1,
  ],
])('a start %s', async (_title, fields, expectedCount) => {
  const phone = await createTestRuntime({ records: { estimates: [buildEstimate(fields)] } });

  const { sync } = await phone.restart();
  sync.stop();

  expect(sync.store.getState().replica.estimates.size).toBe(expectedCount);
});
