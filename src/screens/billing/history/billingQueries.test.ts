import {
  buildCompletedJob,
  buildInvoice,
  buildPayment,
  createJobHistory,
  storeJobs,
} from '@test/billingRecords';
import { buildJob } from '@test/records';
import { DELETE_ALL_RECORDS } from '@/sync/recordStorage';
import { getUnpaidSummary, listInvoices, listUnpaidJobs } from './billingQueries';
import type { JobHistory } from './storedJobs';

const noFilter = { search: null, limit: 30 };

async function getUnpaidTotal(history: JobHistory) {
  return (await getUnpaidSummary(history)).total.toFixed();
}

describe('getUnpaidSummary', () => {
  it('sums only the open balances of completed jobs', async () => {
    const history = await createJobHistory([
      buildCompletedJob(),
      buildCompletedJob({ payments: [buildPayment({ amount: '149.9' })] }),
      buildCompletedJob({ payments: [buildPayment({ amount: '200' })] }),
      buildJob({ status: 'in_progress' }),
    ]);

    const { total, jobCount } = await getUnpaidSummary(history);

    expect([total.toFixed(), jobCount]).toEqual(['150.1', 2]);
  });

  it('sums more jobs than one page holds', async () => {
    const jobs = Array.from({ length: 250 }, () => buildCompletedJob({ taxRate: '8.25' }));

    expect(await getUnpaidTotal(await createJobHistory(jobs))).toBe('40595');
  });

  it('deducts a queued payment', async () => {
    const job = buildCompletedJob();

    const history = await createJobHistory([job], [{ ...job, payments: [buildPayment()] }]);

    expect(await getUnpaidTotal(history)).toBe('100');
  });

  it('adds a queued completion', async () => {
    const job = buildJob({ status: 'in_progress' });

    const history = await createJobHistory([job], [buildCompletedJob({ id: job.id })]);

    expect(await getUnpaidTotal(history)).toBe('150');
  });

  it('follows a job that a later pull replaces', async () => {
    const job = buildCompletedJob();
    const history = await createJobHistory([job]);
    await getUnpaidSummary(history);

    await storeJobs(history, [{ ...job, payments: [buildPayment()] }]);

    expect(await getUnpaidTotal(history)).toBe('100');
  });

  it("rounds again when the shop's currency changes", async () => {
    const history = await createJobHistory([buildCompletedJob({ taxRate: '8.25' })]);
    await getUnpaidSummary(history);

    const shop = { ...history.shop, currency: 'JPY' };

    expect(await getUnpaidTotal({ ...history, shop })).toBe('162');
  });

  it("leaves no amounts on the phone once the shop's records are removed", async () => {
    const history = await createJobHistory([buildCompletedJob()]);
    await getUnpaidSummary(history);

    await history.storage.write([DELETE_ALL_RECORDS]);

    expect(await history.storage.query('SELECT * FROM completed_jobs')).toEqual([]);
  });
});

describe('listUnpaidJobs', () => {
  const olderJob = buildCompletedJob({ notes: 'older', completedAt: '2026-06-01T16:00:00.000Z' });
  const newerJob = buildCompletedJob({ notes: 'newer', completedAt: '2026-06-05T16:00:00.000Z' });

  it('keeps the most recent jobs within the limit', async () => {
    const history = await createJobHistory([olderJob, newerJob]);

    expect(await listUnpaidJobs(history, { ...noFilter, limit: 1 })).toMatchObject([
      { notes: 'newer' },
    ]);
  });

  it('drops a job that a queued payment settles', async () => {
    const paidJob = { ...newerJob, payments: [buildPayment({ amount: '150' })] };
    const history = await createJobHistory([olderJob, newerJob], [paidJob]);

    expect(await listUnpaidJobs(history, noFilter)).toMatchObject([{ notes: 'older' }]);
  });

  it('filters by vehicle', async () => {
    const history = await createJobHistory([olderJob, newerJob]);
    const search = { vehicleIds: [olderJob.vehicleId], number: null };

    const jobs = await listUnpaidJobs(history, { ...noFilter, search });

    expect(jobs).toMatchObject([{ notes: 'older' }]);
  });
});

describe('listInvoices', () => {
  const jobs = [[1, 10], [2], [9], []].map((numbers) =>
    buildCompletedJob({ invoices: numbers.map((number) => buildInvoice({ number })) }),
  );

  it('keeps the highest numbers within the limit', async () => {
    const entries = await listInvoices(await createJobHistory(jobs), { ...noFilter, limit: 2 });

    expect(entries.map(({ invoice }) => invoice.number)).toEqual([10, 9]);
  });

  it('finds an invoice by its number', async () => {
    const filter = { search: { vehicleIds: [], number: 2 }, limit: 30 };

    const entries = await listInvoices(await createJobHistory(jobs), filter);

    expect(entries.map(({ invoice }) => invoice.number)).toEqual([2]);
  });
});
