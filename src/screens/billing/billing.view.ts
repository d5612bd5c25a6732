import type Big from 'big.js';
import { findActiveInvoice } from '@domain/invoices';
import { calculateJobBalance, type PaymentStatus } from '@domain/payments';
import { getVehicleTitle } from '@domain/vehicles';
import { joinDetails } from '@/i18n/joinDetails';
import type { BilledJob } from './history/storedJobs';

type BillingStatus = PaymentStatus | 'overdue';

/** A job is overdue while it has a balance after the due date of its invoice. */
export function getBillingState(
  job: BilledJob,
  currency: string,
  today: string,
): { balance: Big; status: BillingStatus } {
  const { balance, status } = calculateJobBalance(job, currency);
  const dueDate = findActiveInvoice(job.invoices)?.dueDate;
  const isOverdue = status !== 'paid' && dueDate !== undefined && dueDate < today;
  return { balance, status: isOverdue ? 'overdue' : status };
}

/** Returns a line such as "Maria Lopez · 2021 Toyota Tacoma". */
export function describeJob(job: Pick<BilledJob, 'client' | 'vehicle'>): string {
  return joinDetails([job.client.name, getVehicleTitle(job.vehicle)]);
}
