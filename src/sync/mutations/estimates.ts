import { getLocalDate } from '@domain/dates';
import {
  DRAFT_STATE,
  getDefaultValidUntil,
  isEstimateClosed,
  isPastValidity,
} from '@domain/estimates';
import { createRequest } from '@/backend/request';
import type { Estimate, Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation, type MutationContext } from '../mutation';
import type { RecordChanges } from '../replica';
import { addJob, createJobSnapshot, type JobSnapshot } from './jobChanges';
import { createRecordFields, formatContent, patchRecord, type Edit, type New } from './recordEdits';

export type EstimateFields = Pick<Estimate, keyof Schemas['EstimatePatch']>;

interface Acceptance {
  id: string;
  scheduledAt: string;
  assigneeId: string | null;
  terms?: Pick<Estimate, 'clientId' | 'vehicleId' | 'discount'> & { snapshot: JobSnapshot };
}

function getClientName(estimateId: string, { replica }: MutationContext): { name: string } {
  const estimate = replica.estimates.get(estimateId);
  return { name: (estimate && replica.clients.get(estimate.clientId)?.name) ?? '' };
}

/** The server refuses to change a closed estimate, as when another phone accepted it first. */
function changeOpenEstimate(
  id: string,
  { replica, editedAt }: MutationContext,
  changes: Partial<Estimate>,
): RecordChanges {
  const estimate = replica.estimates.get(id);
  if (!estimate || isEstimateClosed(estimate)) return {};
  return { estimates: [{ ...estimate, ...changes, updatedAt: editedAt }] };
}

export const estimateMutations = {
  createEstimate: defineMutation<New<EstimateFields>>({
    createRequest: (body) => createRequest('post', '/estimates', { body }),
    apply: (estimate, context) => ({
      estimates: [
        { ...createRecordFields(context), ...estimate, ...DRAFT_STATE, number: null, jobId: null },
      ],
    }),
    describe: (estimate, { replica }) => ({
      title: i18n.t('sync:mutations.createEstimate', {
        name: replica.clients.get(estimate.clientId)?.name ?? '',
      }),
      content: formatContent(estimate),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateEstimate: defineMutation<Edit<EstimateFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/estimates/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, context) =>
      changeOpenEstimate(id, context, { ...changes, ...DRAFT_STATE }),
    describe: ({ id, changes }, context) => ({
      title: i18n.t('sync:mutations.updateEstimate', getClientName(id, context)),
      content: formatContent(changes),
    }),
  }),

  deleteEstimate: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/estimates/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      estimates: patchRecord(replica.estimates, id, { archivedAt: editedAt }),
    }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.deleteEstimate', getClientName(id, context)),
    }),
  }),

  markEstimateSent: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('post', '/estimates/{id}/mark-sent', { params }),
    apply: ({ id }, context) =>
      changeOpenEstimate(id, context, { status: 'sent', sentAt: context.editedAt }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.markEstimateSent', getClientName(id, context)),
    }),
  }),

  renewEstimate: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('post', '/estimates/{id}/renew', { params }),
    apply({ id }, context) {
      const estimate = context.replica.estimates.get(id);
      const today = getLocalDate(context.editedAt, context.shop.timeZone);
      if (!estimate || !isPastValidity(estimate, today)) return {};
      const validUntil = getDefaultValidUntil(today);
      return changeOpenEstimate(id, context, { ...DRAFT_STATE, validUntil });
    },
    describe: ({ id }, context) => ({
      title: i18n.t('estimates:mutations.renewEstimate', getClientName(id, context)),
    }),
  }),

  declineEstimate: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('post', '/estimates/{id}/decline', { params }),
    apply: ({ id }, context) => changeOpenEstimate(id, context, { status: 'declined' }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.declineEstimate', getClientName(id, context)),
    }),
  }),

  /** The job takes the estimate's id, so two phones that both accept it work on one job. */
  acceptEstimate: defineMutation<Acceptance>({
    capture(acceptance, context) {
      const estimate = context.replica.estimates.get(acceptance.id);
      if (!estimate) return acceptance;
      const { clientId, vehicleId, discount } = estimate;
      const snapshot = createJobSnapshot(estimate, context);
      return { ...acceptance, terms: { clientId, vehicleId, discount, snapshot } };
    },
    createRequest: ({ id, ...body }) =>
      createRequest('post', '/estimates/{id}/accept', { params: { id }, body }),
    apply({ id, terms, ...schedule }, context) {
      const estimate = context.replica.estimates.get(id);
      if (!estimate || !terms || isEstimateClosed(estimate)) return {};
      const address = context.replica.clients.get(terms.clientId)?.address ?? null;
      const site = { address, lat: null, lng: null };
      return {
        ...addJob({ ...terms, ...schedule, ...site, id, estimateId: id, notes: '' }, context),
        estimates: [{ ...estimate, status: 'accepted', jobId: id, updatedAt: context.editedAt }],
      };
    },
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.acceptEstimate', getClientName(id, context)),
    }),
    getCreatedIds: ({ id }) => [id],
  }),
};
