import { LIMITS } from '../../domain/limits.ts';
import { calculateLineTotal } from '../../domain/totals.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import {
  formatDate,
  formatMoney,
  formatSubtotalRows,
  formatTotal,
  type LabeledValue,
} from '../../formats.ts';
import type { EstimateDocument } from '../estimates/document.ts';
import { getAllowedDecisions, type PageState } from './pageState.ts';

interface Notice {
  tone: 'success' | 'warning' | 'neutral';
  title: string;
  message: string;
  /** The note that the client left with their reply. */
  quote?: string;
}

interface EstimateView {
  number: number;
  clientName: string;
  vehicleTitle: string;
  validUntil: string;
  lines: { description: string; qty: number; unitPrice: string; amount: string }[];
  subtotalRows: LabeledValue[];
  total: string;
  notes: string;
}

export interface ReplyForm {
  note: string;
  error: string | null;
}

export interface PageView {
  title: string;
  shop?: { name: string; email: string | null; phone: string | null; address: string | null };
  notice?: Notice;
  estimate?: EstimateView;
  form?: ReplyForm & { canDecline: boolean; maxLength: number };
}

export const NOT_FOUND_VIEW: PageView = {
  title: 'Estimate not found',
  notice: {
    tone: 'neutral',
    title: 'We can’t find this estimate',
    message: 'Check that you opened the whole link from the email, or ask the shop to resend it.',
  },
};

/** After an edit the terms may be unfinished or another client's, so these states show none. */
const STATES_WITHOUT_TERMS: PageState[] = ['edited', 'withdrawn'];

function getNotice(state: PageState, { shop, estimate }: EstimateDocument): Notice | undefined {
  const quote = estimate.clientReply?.note;
  const notices: Record<PageState, Notice | undefined> = {
    open: undefined,
    acceptedByClient: {
      tone: 'success',
      title: 'You accepted this estimate',
      message: `Thank you. ${shop.name} will be in touch to confirm a date and time.`,
      quote,
    },
    declinedByClient: {
      tone: 'neutral',
      title: 'You declined this estimate',
      message: `Thanks for letting ${shop.name} know. If you change your mind, you can still accept it below.`,
      quote,
    },
    accepted: {
      tone: 'success',
      title: 'This estimate is accepted',
      message: `There is nothing more to do here. For questions about your appointment, contact ${shop.name}.`,
    },
    declined: {
      tone: 'neutral',
      title: 'This estimate was declined',
      message: `If you would like the work done after all, ask ${shop.name} for a new one.`,
    },
    expired: {
      tone: 'warning',
      title: 'This estimate has expired',
      message: `It was valid until ${formatDate(estimate.validUntil)}. Ask ${shop.name} to renew it.`,
    },
    edited: {
      tone: 'warning',
      title: 'This estimate has changed',
      message: `${shop.name} updated it after sending this link. Use the link in their latest email, or ask them for the new version.`,
    },
    withdrawn: {
      tone: 'neutral',
      title: 'This estimate is no longer available',
      message: `Ask ${shop.name} for a new one.`,
    },
    shopClosed: {
      tone: 'neutral',
      title: 'This estimate is no longer available',
      message: 'The shop that sent it has closed its account.',
    },
  };
  return notices[state];
}

function createEstimateView({ shop, estimate, client, vehicle }: EstimateDocument): EstimateView {
  return {
    number: estimate.number,
    clientName: client.name,
    vehicleTitle: getVehicleTitle(vehicle),
    validUntil: formatDate(estimate.validUntil),
    lines: estimate.lines.map((line) => ({
      description: line.description,
      qty: line.qty,
      unitPrice: formatMoney(line.unitPrice, shop.currency),
      amount: formatMoney(calculateLineTotal(line, shop.currency), shop.currency),
    })),
    subtotalRows: formatSubtotalRows(estimate, shop.currency),
    total: formatTotal(estimate, shop.currency),
    notes: estimate.notes,
  };
}

export function createPageView(
  state: PageState,
  document: EstimateDocument,
  form: ReplyForm = { note: '', error: null },
): PageView {
  const notice = getNotice(state, document);
  if (state === 'shopClosed') return { title: 'Estimate', notice };

  const { name, email, phone, address } = document.shop;
  const allowedDecisions = getAllowedDecisions(state);
  return {
    title: `Estimate from ${name}`,
    shop: { name, email, phone, address },
    notice,
    estimate: STATES_WITHOUT_TERMS.includes(state) ? undefined : createEstimateView(document),
    form: allowedDecisions.accepted
      ? { ...form, canDecline: allowedDecisions.declined, maxLength: LIMITS.freeTextLength }
      : undefined,
  };
}
