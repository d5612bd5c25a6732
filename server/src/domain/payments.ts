import Big from 'big.js';
import { sumDecimals } from './decimal.ts';
import { isJobOpen, type JobStatus } from './jobs.ts';
import { calculateTotals, type PricedDocument } from './totals.ts';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export type PaymentStatus = 'unpaid' | 'partial' | 'paid';

interface PayableJob extends PricedDocument {
  status: JobStatus;
  /** Absent from a detailer's replica. */
  payments?: readonly { amount: string; voidedAt: string | null }[];
}

export interface JobBalance {
  /** The amount charged, with tax. A cancelled job charges nothing. */
  total: Big;
  paid: Big;
  /** `total` minus `paid`: negative when the client paid too much. */
  balance: Big;
  status: PaymentStatus;
}

interface ClientBalance {
  /** The sum of the open balances of completed jobs. */
  owed: Big;
  /** The sum paid towards jobs that are still open. */
  deposits: Big;
  /** The sum paid beyond the total of completed and cancelled jobs. */
  credit: Big;
}

function getPaymentStatus(paid: Big, balance: Big): PaymentStatus {
  if (balance.lte(0)) return 'paid';
  return paid.eq(0) ? 'unpaid' : 'partial';
}

export function calculateJobBalance(job: PayableJob, currency: string): JobBalance {
  const total = job.status === 'cancelled' ? new Big(0) : calculateTotals(job, currency).total;
  const validPayments = (job.payments ?? []).filter((payment) => payment.voidedAt === null);
  const paid = sumDecimals(validPayments.map((payment) => payment.amount));
  const balance = total.minus(paid);
  return { total, paid, balance, status: getPaymentStatus(paid, balance) };
}

/** Returns the amount to collect for `job`, which is zero until the job is completed. */
export function calculateAmountOwed(job: PayableJob, currency: string): Big {
  if (job.status !== 'completed') return new Big(0);
  const { balance } = calculateJobBalance(job, currency);
  return balance.gt(0) ? balance : new Big(0);
}

export function calculateClientBalance(
  jobs: readonly PayableJob[],
  currency: string,
): ClientBalance {
  const getBalance = (job: PayableJob): JobBalance => calculateJobBalance(job, currency);
  const closedBalances = jobs.filter((job) => !isJobOpen(job)).map(getBalance);
  return {
    owed: sumDecimals(jobs.map((job) => calculateAmountOwed(job, currency))),
    deposits: sumDecimals(jobs.filter(isJobOpen).map((job) => getBalance(job).paid)),
    credit: sumDecimals(
      closedBalances.flatMap(({ balance }) => (balance.lt(0) ? balance.abs() : [])),
    ),
  };
}
