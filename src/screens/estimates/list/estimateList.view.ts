import { getEstimateStatus, isEstimateClosed } from '@domain/estimates';
import type { Estimate } from '@/backend/types';

/** The list shows its groups in this order. */
export const ESTIMATE_GROUPS = ['replied', 'open', 'closed'] as const;
type EstimateGroup = (typeof ESTIMATE_GROUPS)[number];

export function getEstimateGroup(estimate: Estimate, today: string): EstimateGroup {
  if (isEstimateClosed(estimate)) return 'closed';
  if (estimate.clientReply) return 'replied';
  return getEstimateStatus(estimate, today) === 'expired' ? 'closed' : 'open';
}

/** Orders `estimates` by group, and newest first within a group. */
export function sortEstimates(estimates: readonly Estimate[], today: string): Estimate[] {
  const getRank = (estimate: Estimate): number =>
    ESTIMATE_GROUPS.indexOf(getEstimateGroup(estimate, today));
  return [...estimates].sort(
    (a, b) => getRank(a) - getRank(b) || Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}
