import type { EstimateLine } from '@domain/estimates';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { getActiveRecords, type Replica } from '@/sync/replica';
import type { SyncEngine } from '@/sync/syncEngine';
import type { Phone } from './phone.ts';
import type { Random } from './random.ts';

interface OperationInput {
  phone: Phone;
  replica: Replica;
  random: Random;
  mutate: SyncEngine['mutate'];
}

/** Something that a user does. It does nothing when the phone lacks the records that it needs. */
export type Operation = (input: OperationInput) => Promise<void>;

export const SCHEDULED_AT = '2030-06-04T14:00:00.000Z';

export function getAmount(random: Random): string {
  return String(random.getInteger(1, 400) / 4);
}

export function pickId(
  random: Random,
  recordsById: Replica[Exclude<keyof Replica, 'shops'>],
): string | undefined {
  return random.pickItem(getActiveRecords<{ id: string; archivedAt: string | null }>(recordsById))
    ?.id;
}

export function createLine({ replica, random }: OperationInput): EstimateLine {
  const serviceItemId = pickId(random, replica.services) ?? null;
  const qty = random.getInteger(1, 3);
  return {
    id: random.createId(),
    serviceItemId,
    description: 'Work',
    qty,
    unitPrice: getAmount(random),
  };
}

export function withJob(operate: (job: Job, input: OperationInput) => Promise<void>): Operation {
  return async (input) => {
    const jobs = [...input.replica.jobs.values()];
    const job = input.random.pickItem(
      input.random.getFraction() < 0.9 ? jobs.filter(isJobOpen) : jobs,
    );
    if (job) await operate(job, input);
  };
}
