import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { calculateJobBalance } from '../../../server/src/domain/payments.ts';
import type { Schemas } from '../../api/apiClient.ts';
import { type DemoShop } from '../demoShop.ts';

type Job = Schemas['Job'];
type Payment = Schemas['NewPayment'];

const methods: Payment['method'][] = ['card', 'card', 'cash', 'card', 'transfer'];

/** What has been paid on each vehicle's latest job, where that is less than all of it. */
const openAmountsByModel: Record<string, string> = {
  Outback: '0',
  Tahoe: '0',
  Accord: '150',
  Camry: '0',
};

/** Jobs of at least this total take a deposit when they are booked. */
const depositThreshold = '900';
const depositAmount = '250';

export default async function loadPayments(demo: DemoShop): Promise<void> {
  const { api, shop } = demo.owner;
  const jobs = await api.list<Job>('/jobs');
  jobs.sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));
  const completedJobs = jobs.filter((job) => job.status === 'completed');

  function recordPayment(job: Job, paidAt: Date, payment: Payment): Promise<Schemas['Payment']> {
    return api.withEditedAt(paidAt).post(`/jobs/${job.id}/payments`, payment);
  }

  function getOpenAmount(job: Job): string | undefined {
    const latestJob = completedJobs.findLast(({ vehicleId }) => vehicleId === job.vehicleId);
    return job === latestJob ? openAmountsByModel[job.vehicle.model] : undefined;
  }

  async function collectPayments(job: Job, index: number): Promise<void> {
    let { balance } = calculateJobBalance(job, shop.currency);
    if (balance.gte(depositThreshold)) {
      await recordPayment(job, new Date(job.createdAt), { amount: depositAmount, method: 'card' });
      balance = balance.minus(depositAmount);
    }
    const amount = getOpenAmount(job) ?? balance.toFixed();
    if (!job.completedAt || amount === '0') return;
    const method = methods[index % methods.length] ?? 'card';
    const reference = method === 'transfer' ? `ACH ${40_210 + index * 37}` : null;
    const paidAt =
      method === 'transfer' ? addDays(job.completedAt, 1) : addMinutes(job.completedAt, 10);
    await recordPayment(job, paidAt, { amount, method, reference });
  }

  await Promise.all(jobs.map(collectPayments));
}
