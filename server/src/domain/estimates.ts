import { addDaysToDate } from './dates.ts';

export const ESTIMATE_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'expired'] as const;
export type EstimateStatus = (typeof ESTIMATE_STATUSES)[number];

const DEFAULT_VALIDITY_DAYS = 30;

/** A priced line. A custom line has no `serviceItemId`. */
export interface EstimateLine {
  id: string;
  serviceItemId: string | null;
  description: string;
  qty: number;
  unitPrice: string;
}

/** `today` is the date in the shop's time zone. */
export function getDefaultValidUntil(today: string): string {
  return addDaysToDate(today, DEFAULT_VALIDITY_DAYS);
}

/** Expiry is derived, never stored: a sent estimate is expired after its `validUntil` day. */
export function getEstimateStatus(
  estimate: { status: EstimateStatus; validUntil: string },
  today: string,
): EstimateStatus {
  return estimate.status === 'sent' && estimate.validUntil < today ? 'expired' : estimate.status;
}

export function isEstimateClosed(estimate: { status: EstimateStatus }): boolean {
  return estimate.status === 'accepted' || estimate.status === 'declined';
}
