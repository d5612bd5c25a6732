import { buildCompletedJob, createJobHistory, storeJobs } from '@test/billingRecords';
import { buildSyncPage } from '@test/createTestRuntime';
import { buildEstimate } from '@test/records';
import { createPageStatements } from '@/sync/recordStorage';
import { buildJobReport, getReportKey, getRevenue, listSentEstimates } from './reportQueries';

const june = { from: '2026-06-01', to: '2026-06-30' };
const { signal } = new AbortController();

const jobsAroundMidnight = [
  '2026-06-01T04:59:59.999Z',
  '2026-06-01T05:00:00.000Z',
  '2026-07-01T04:59:59.999Z',
  '2026-07-01T05:00:00.000Z',
].map((completedAt) => buildCompletedJob({ completedAt }));

describe('buildJobReport', () => {
  it("counts the jobs between the shop's midnights", async () => {
    const report = await buildJobReport(await createJobHistory(jobsAroundMidnight), june, signal);

    expect(report?.totals.jobCount).toBe(2);
  });

  it('counts a job with a queued change once, as changed', async () => {
    const job = buildCompletedJob({ laborRate: '25' });
    const history = await createJobHistory([job], [{ ...job, discount: '30' }]);

    const report = await buildJobReport(history, june, signal);

    expect(report?.totals.profit.toFixed()).toBe('70');
  });

  it('stops when it is aborted', async () => {
    const history = await createJobHistory([buildCompletedJob()]);

    expect(await buildJobReport(history, june, AbortSignal.abort())).toBeNull();
  });
});

describe('getRevenue', () => {
  it('adds queued completions to the stored jobs of the period', async () => {
    const history = await createJobHistory(jobsAroundMidnight, [
      buildCompletedJob({ discount: '0.1' }),
    ]);

    expect((await getRevenue(history, june)).toFixed()).toBe('449.9');
  });
});

describe('getReportKey', () => {
  it('changes when a pull replaces a job of the period', async () => {
    const job = buildCompletedJob();
    const history = await createJobHistory([job]);
    const keyBefore = await getReportKey(history, june);

    await storeJobs(history, [{ ...job, discount: '10' }]);

    expect(await getReportKey(history, june)).not.toBe(keyBefore);
  });

  it('stays when a pull stores a job of another period', async () => {
    const history = await createJobHistory([buildCompletedJob()]);
    const keyBefore = await getReportKey(history, june);

    await storeJobs(history, [buildCompletedJob({ completedAt: '2026-08-01T16:00:00.000Z' })]);

    expect(await getReportKey(history, june)).toBe(keyBefore);
  });
});

describe('listSentEstimates', () => {
  it('joins closed estimates in SQLite with loaded ones, by the date they were sent', async () => {
    const dates = { sentAt: '2026-06-10T15:00:00.000Z', updatedAt: '2026-07-05T15:00:00.000Z' };
    const awaited = buildEstimate({ ...dates, status: 'sent' });
    const estimates = [
      awaited,
      buildEstimate({ ...dates, status: 'declined' }),
      buildEstimate({ ...dates, status: 'declined', sentAt: '2026-05-10T15:00:00.000Z' }),
    ];
    const history = await createJobHistory([]);
    await history.storage.write(createPageStatements(buildSyncPage({ changes: { estimates } })));
    const loadedEstimates = new Map([[awaited.id, { ...awaited, status: 'accepted' as const }]]);

    const sentEstimates = await listSentEstimates(history, loadedEstimates, june);

    expect(sentEstimates.map(({ status }) => status)).toEqual(['declined', 'accepted']);
  });
});
