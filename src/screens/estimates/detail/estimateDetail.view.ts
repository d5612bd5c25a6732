import { isEstimateClosed, isPastValidity } from '@domain/estimates';
import type { Estimate } from '@/backend/types';

export type TileAction = 'edit' | 'sharePdf' | 'duplicate' | 'resend';

export type EstimateAction =
  TileAction | 'send' | 'markGiven' | 'accept' | 'schedule' | 'decline' | 'renew' | 'openJob';

export interface EstimateActions {
  /** The next step, in the footer. */
  primary: EstimateAction;
  secondary?: EstimateAction;
  tiles: TileAction[];
}

interface Circumstances {
  today: string;
  hasClientEmail: boolean;
}

const OPEN_TILES: TileAction[] = ['edit', 'sharePdf', 'duplicate'];

export function getEstimateActions(
  estimate: Estimate,
  { today, hasClientEmail }: Circumstances,
): EstimateActions {
  if (isEstimateClosed(estimate)) {
    return estimate.jobId
      ? { primary: 'openJob', tiles: ['sharePdf', 'duplicate'] }
      : { primary: 'duplicate', secondary: 'sharePdf', tiles: [] };
  }

  const isDraft = estimate.status === 'draft';
  if (isPastValidity(estimate, today)) {
    return { primary: 'renew', secondary: isDraft ? undefined : 'decline', tiles: OPEN_TILES };
  }
  if (isDraft) {
    return hasClientEmail
      ? { primary: 'send', secondary: 'markGiven', tiles: OPEN_TILES }
      : { primary: 'markGiven', tiles: OPEN_TILES };
  }

  switch (estimate.clientReply?.decision) {
    case 'accepted':
      return { primary: 'schedule', secondary: 'decline', tiles: OPEN_TILES };
    case 'declined':
      return { primary: 'decline', secondary: 'accept', tiles: OPEN_TILES };
    case undefined: {
      const tiles: TileAction[] = hasClientEmail ? [...OPEN_TILES, 'resend'] : OPEN_TILES;
      return { primary: 'accept', secondary: 'decline', tiles };
    }
  }
}
