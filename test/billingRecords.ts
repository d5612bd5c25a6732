import { randomUUID } from 'node:crypto';
import type { Job, Schemas } from '@/backend/types';
import type { JobHistory } from '@/screens/billing/history/storedJobs';
import { openStorage } from '@/storage/storage';
import { createPageStatements } from '@/sync/recordStorage';
import { createTestDatabase } from './createTestDatabase';
import { buildSyncPage } from './createTestRuntime';
import { buildJob } from './records';

/** Returns an unpaid job of 150.00 that took two hours. */
export function buildCompletedJob(fields: Partial<Job> = {}): Job {
  const completedAt = fields.completedAt ?? '2026-06-02T16:00:00.000Z';
  const startedAt = new Date(Date.parse(completedAt) - 2 * 3_600_000).toISOString();
  return buildJob({ status: 'completed', startedAt, completedAt, ...fields });
}

export function buildPayment(fields: Partial<Schemas['Payment']> = {}): Schemas['Payment'] {
  return {
    id: randomUUID(),
    amount: '50',
    method: 'cash',
    reference: null,
    paidAt: '2026-06-02T16:10:00.000Z',
    voidedAt: null,
    ...fields,
  };
}

export function buildInvoice(fields: Partial<Schemas['Invoice']> = {}): Schemas['Invoice'] {
  const contact = { email: null, phone: null, address: null };
  return {
    id: randomUUID(),
    jobId: randomUUID(),
    number: 1,
    issuedAt: '2026-06-02T17:00:00.000Z',
    issueDate: '2026-06-02',
    dueDate: '2999-01-01',
    serviceDate: '2026-06-02',
    seller: { ...contact, name: 'Shine Works' },
    billTo: { ...contact, name: 'Test Client' },
    vehicle: { year: 2021, make: 'Toyota', model: 'Tacoma', color: null, plate: null },
    currency: 'USD',
    lines: [{ description: 'Full Detail', qty: 1, unitPrice: '150' }],
    discount: '0',
    taxRate: '0',
    amountPaid: '0',
    notes: '',
    sentAt: null,
    voidedAt: null,
    ...fields,
  };
}

/** Stores `jobs` as a pull does. */
export function storeJobs({ storage }: JobHistory, jobs: Job[]): Promise<void> {
  return storage.write(createPageStatements(buildSyncPage({ changes: { jobs } })));
}

/** Returns the history of a shop in Chicago, on real SQLite. */
export async function createJobHistory(
  storedJobs: Job[],
  pendingJobs: Job[] = [],
): Promise<JobHistory> {
  const storage = await openStorage(createTestDatabase());
  const history = { storage, pendingJobs, shop: { currency: 'USD', timeZone: 'America/Chicago' } };
  await storeJobs(history, storedJobs);
  return history;
}
