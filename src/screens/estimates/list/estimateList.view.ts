import { getEstimateStatus, isEstimateClosed, type EstimateStatus } from '@domain/estimates';
import { getVehicleTitle } from '@domain/vehicles';
import type { Estimate } from '@/backend/types';
import type { Replica } from '@/sync/replica';

export type StatusFilter = EstimateStatus | 'all';

/** The list shows its groups in this order. */
export const ESTIMATE_GROUPS = ['replied', 'open', 'closed'] as const;
export type EstimateGroup = (typeof ESTIMATE_GROUPS)[number];

/** What counting, searching and sorting need, so that closed estimates can stay in SQLite. */
export interface EstimateSummary extends Pick<
  Estimate,
  'id' | 'number' | 'clientId' | 'vehicleId' | 'status' | 'createdAt'
> {
  group: EstimateGroup;
}

export function getEstimateGroup(estimate: Estimate): EstimateGroup {
  if (isEstimateClosed(estimate)) return 'closed';
  return estimate.clientReply ? 'replied' : 'open';
}

function compareSummaries(a: EstimateSummary, b: EstimateSummary): number {
  if (a.group === b.group) return a.createdAt < b.createdAt ? 1 : -1;
  return ESTIMATE_GROUPS.indexOf(a.group) - ESTIMATE_GROUPS.indexOf(b.group);
}

/** A closed estimate's other summary fields never change. */
export function matchesSummary(estimate: Estimate, summary: EstimateSummary | undefined): boolean {
  return (
    estimate.archivedAt === null &&
    isEstimateClosed(estimate) &&
    estimate.status === summary?.status
  );
}

/** Lists every estimate by group, newest first. `estimates` have unsent edits, so they win. */
export function listSummaries(
  estimates: readonly Estimate[],
  storedSummaries: readonly EstimateSummary[],
  today: string,
): EstimateSummary[] {
  const loadedSummaries = estimates
    .filter((estimate) => estimate.archivedAt === null)
    .map((estimate) => ({
      ...estimate,
      status: getEstimateStatus(estimate, today),
      group: getEstimateGroup(estimate),
    }));
  const loadedIds = new Set(estimates.map(({ id }) => id));
  const otherSummaries = storedSummaries.filter(({ id }) => !loadedIds.has(id));
  return [...loadedSummaries, ...otherSummaries].sort(compareSummaries);
}

export function filterByStatus(
  summaries: readonly EstimateSummary[],
  filter: StatusFilter,
): readonly EstimateSummary[] {
  return filter === 'all' ? summaries : summaries.filter(({ status }) => status === filter);
}

export function getSearchText(
  { number, clientId, vehicleId }: EstimateSummary,
  { clients, vehicles }: Pick<Replica, 'clients' | 'vehicles'>,
): string {
  const vehicle = vehicles.get(vehicleId);
  return [
    number && `#${number}`,
    clients.get(clientId)?.name,
    vehicle && getVehicleTitle(vehicle),
    vehicle?.plate,
  ]
    .filter(Boolean)
    .join(' ');
}
