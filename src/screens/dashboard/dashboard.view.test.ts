import { buildEstimate, buildJob } from '@test/records';
import { getAgenda, getOpenEstimates } from './dashboard.view';

const TODAY = '2030-06-03';

function getTodayNotes(jobs) {
  return getAgenda(jobs, TODAY, 'America/Chicago').todayJobs.map(({ notes }) => notes);
}

it("counts an evening job as today's in the shop's time zone", () => {
  const jobs = [
    buildJob({ notes: 'evening', scheduledAt: '2030-06-04T02:00:00.000Z' }),
    buildJob({ notes: 'tomorrow', scheduledAt: '2030-06-04T14:00:00.000Z' }),
  ];

  expect(getTodayNotes(jobs)).toEqual(['evening']);
});

it("puts jobs in progress and overdue jobs before the rest of today's", () => {
  const jobs = [
    buildJob({ notes: 'today', scheduledAt: '2030-06-03T14:00:00.000Z' }),
    buildJob({ notes: 'overdue', scheduledAt: '2030-06-01T14:00:00.000Z' }),
    buildJob({ notes: 'started', scheduledAt: '2030-06-05T14:00:00.000Z', status: 'in_progress' }),
  ];

  expect(getTodayNotes(jobs)).toEqual(['started', 'overdue', 'today']);
});

it('awaits a reply only to sent estimates that are still valid and unanswered', () => {
  const clientReply = { decision: 'accepted', note: '', at: '2030-06-02T00:00:00.000Z' } as const;
  const estimates = [
    buildEstimate({ number: 1, status: 'draft' }),
    buildEstimate({ number: 2, status: 'sent' }),
    buildEstimate({ number: 3, status: 'sent', validUntil: '2030-06-02' }),
    buildEstimate({ number: 4, status: 'sent', clientReply }),
  ];

  expect(getOpenEstimates(estimates, TODAY).awaitingReply.map(({ number }) => number)).toEqual([2]);
});
