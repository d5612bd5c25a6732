import Big from 'big.js';
import { getEstimateStatus, type EstimateState, type EstimateStatus } from './estimates.ts';

export type SentEstimate = EstimateState & { archivedAt?: string | null };

export interface WinRate {
  acceptedCount: number;
  declinedCount: number;
  expiredCount: number;
  awaitingCount: number;
  /** The accepted share of those no longer awaiting a reply, or null when there are none. */
  percent: Big | null;
}

/**
 * `today` is the date in the shop's time zone. Neither a draft nor an estimate that was deleted
 * before its reply counts.
 */
export function calculateWinRate(estimates: readonly SentEstimate[], today: string): WinRate {
  const statuses = estimates
    .filter(({ status, archivedAt }) => !(archivedAt && status === 'sent'))
    .map((estimate) => getEstimateStatus(estimate, today));
  const countStatus = (expected: EstimateStatus): number =>
    statuses.filter((status) => status === expected).length;
  const acceptedCount = countStatus('accepted');
  const declinedCount = countStatus('declined');
  const expiredCount = countStatus('expired');
  const decidedCount = acceptedCount + declinedCount + expiredCount;
  return {
    acceptedCount,
    declinedCount,
    expiredCount,
    awaitingCount: countStatus('sent'),
    percent: decidedCount === 0 ? null : new Big(acceptedCount).times(100).div(decidedCount),
  };
}
