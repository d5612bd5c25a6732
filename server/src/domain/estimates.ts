import { addDaysToDate } from './dates.ts';

export const ESTIMATE_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'expired'] as const;
export type EstimateStatus = (typeof ESTIMATE_STATUSES)[number];

export const REPLY_DECISIONS = ['accepted', 'declined'] as const;

const DEFAULT_VALIDITY_DAYS = 30;

/** A priced line. A custom line has no `serviceItemId`. */
export interface EstimateLine {
  id: string;
  serviceItemId: string | null;
  description: string;
  qty: number;
  unitPrice: string;
}

/** The answer from the client's page. The estimate stays `sent` until the shop acts on it. */
export interface ClientReply {
  decision: (typeof REPLY_DECISIONS)[number];
  note: string;
  at: string;
}

export interface EstimateState {
  status: EstimateStatus;
  validUntil: string;
  clientReply?: ClientReply | null;
}

/** What an edit resets, because the client has not seen the new terms. */
export const DRAFT_STATE = { status: 'draft', sentAt: null, clientReply: null } as const;

/** `today` is the date in the shop's time zone. */
export function getDefaultValidUntil(today: string): string {
  return addDaysToDate(today, DEFAULT_VALIDITY_DAYS);
}

export function isEstimateClosed(estimate: { status: EstimateStatus }): boolean {
  return estimate.status === 'accepted' || estimate.status === 'declined';
}

/** True for an open estimate after its `validUntil` day, unless the client accepted it in time. */
export function isPastValidity(estimate: EstimateState, today: string): boolean {
  if (isEstimateClosed(estimate) || estimate.clientReply?.decision === 'accepted') return false;
  return estimate.validUntil < today;
}

/** Expiry is derived, never stored. A draft past its validity is still a draft. */
export function getEstimateStatus(estimate: EstimateState, today: string): EstimateStatus {
  return estimate.status === 'sent' && isPastValidity(estimate, today)
    ? 'expired'
    : estimate.status;
}
