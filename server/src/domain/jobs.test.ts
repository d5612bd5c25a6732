import { describe, expect, it } from 'vitest';
import { applyJobAction, type JobStatus } from './jobs.ts';

const NINE_AM = '2030-06-03T09:00:00.000Z';
const TEN_AM = '2030-06-03T10:00:00.000Z';

function createJobState(status: JobStatus, startedAt: string | null = null) {
  return { status, startedAt, completedAt: null, cancelledAt: null };
}

describe('applyJobAction', () => {
  it.each([
    ['scheduled', 'start', 'in_progress'],
    ['scheduled', 'complete', undefined],
    ['scheduled', 'cancel', 'cancelled'],
    ['in_progress', 'start', 'in_progress'],
    ['in_progress', 'complete', 'completed'],
    ['in_progress', 'cancel', 'cancelled'],
    ['completed', 'start', 'completed'],
    ['completed', 'complete', 'completed'],
    ['completed', 'cancel', undefined],
    ['cancelled', 'start', undefined],
    ['cancelled', 'complete', undefined],
    ['cancelled', 'cancel', 'cancelled'],
  ] as const)('takes a %s job by %s to %s', (status, action, expectedStatus) => {
    expect(applyJobAction(createJobState(status), action, TEN_AM)?.status).toBe(expectedStatus);
  });

  it('keeps the start time when a later start arrives', () => {
    const job = applyJobAction(createJobState('in_progress', NINE_AM), 'start', TEN_AM);

    expect(job?.startedAt).toBe(NINE_AM);
  });

  it('never dates a completion before the start', () => {
    const job = applyJobAction(createJobState('in_progress', TEN_AM), 'complete', NINE_AM);

    expect(job?.completedAt).toBe(TEN_AM);
  });
});
