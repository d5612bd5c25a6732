import { buildJob } from '@test/records';
import { listSummaries } from './jobSearch.model';

describe('listSummaries', () => {
  it('lists open jobs, earliest first, then closed jobs, latest first', () => {
    const jobs = [
      buildJob({ id: 'older', status: 'completed', completedAt: '2025-01-01T15:00:00.000Z' }),
      buildJob({ id: 'later', scheduledAt: '2026-06-09T15:00:00.000Z' }),
      buildJob({ id: 'newer', status: 'cancelled', cancelledAt: '2026-05-01T15:00:00.000Z' }),
      buildJob({ id: 'sooner', scheduledAt: '2026-06-03T15:00:00.000Z' }),
    ];

    expect(listSummaries(jobs, []).map(({ id }) => id)).toEqual([
      'sooner',
      'later',
      'newer',
      'older',
    ]);
  });
});
