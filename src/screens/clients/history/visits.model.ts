import type Big from 'big.js';
import { sumDecimals } from '@domain/decimal';
import { calculateTotals, type PricedDocument } from '@domain/totals';
import type { Job } from '@/backend/types';

/** The small part of a completed job that ordering and totals need. */
export type Visit = PricedDocument & Pick<Job, 'id' | 'vehicleId' | 'completedAt'>;

/** Adds the completed `loadedJobs`, whose completion may not have synced. Returns newest first. */
export function mergeVisits(storedVisits: readonly Visit[], loadedJobs: readonly Job[]): Visit[] {
  const completedJobs = loadedJobs.filter((job) => job.status === 'completed');
  const visitsById = new Map([...storedVisits, ...completedJobs].map((visit) => [visit.id, visit]));
  const getTime = ({ completedAt }: Visit) => Date.parse(completedAt ?? '');
  return [...visitsById.values()].sort((a, b) => getTime(b) - getTime(a));
}

/** Returns what `visits` earned: after discounts and before tax, like revenue in the reports. */
export function calculateLifetimeValue(visits: readonly Visit[], currency: string): Big {
  return sumDecimals(visits.map((visit) => calculateTotals(visit, currency).netTotal));
}
