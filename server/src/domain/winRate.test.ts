import { expect, it } from 'vitest';
import { calculateWinRate } from './winRate.ts';

const deleted = { validUntil: '2030-07-03', archivedAt: '2030-06-04T09:00:00.000Z' };

it.each(['2030-06-10', '2030-08-01'])(
  'leaves out an estimate that was deleted before its reply, on %s',
  (today) => {
    expect(calculateWinRate([{ ...deleted, status: 'sent' }], today)).toMatchObject({
      awaitingCount: 0,
      expiredCount: 0,
    });
  },
);

it('counts a declined estimate that was then deleted', () => {
  expect(calculateWinRate([{ ...deleted, status: 'declined' }], '2030-06-10').declinedCount).toBe(
    1,
  );
});
