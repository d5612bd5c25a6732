import { getEstimateStatus } from '../../domain/estimates.ts';
import type { EstimateDocument } from '../estimates/document.ts';

export type PageState =
  | 'open'
  | 'acceptedByClient'
  | 'declinedByClient'
  | 'accepted'
  | 'declined'
  | 'expired'
  | 'edited'
  | 'withdrawn'
  | 'shopClosed';

/** Returns what a link to `linkRevision` shows on the date `today` in the shop's time zone. */
export function getPageState(
  { shop, estimate, client }: EstimateDocument,
  linkRevision: number,
  today: string,
): PageState {
  if (shop.deletionRequestedAt) return 'shopClosed';
  if (estimate.archivedAt || client.archivedAt) return 'withdrawn';
  const status = getEstimateStatus(estimate, today);
  if (status === 'draft' || estimate.revision !== linkRevision) return 'edited';
  if (status !== 'sent') return status;
  if (!estimate.clientReply) return 'open';
  return estimate.clientReply.decision === 'accepted' ? 'acceptedByClient' : 'declinedByClient';
}

/** A client who declined may still accept. An acceptance is final, since the shop plans on it. */
export function getAllowedDecisions(state: PageState): { accepted: boolean; declined: boolean } {
  return { accepted: state === 'open' || state === 'declinedByClient', declined: state === 'open' };
}
