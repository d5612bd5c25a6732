import { createRequest } from '@/backend/request';
import type { Estimate, Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation, type MutationContext } from '../mutation';
import { addJob } from './jobChanges';
import { createRecordFields, formatContent, patchRecord, type Edit, type New } from './recordEdits';

export type EstimateFields = Pick<Estimate, keyof Schemas['EstimatePatch']>;

const DRAFT_STATE = { status: 'draft', sentAt: null, clientReply: null } as const;

function getClientName(estimateId: string, { replica }: MutationContext): { name: string } {
  const estimate = replica.estimates.get(estimateId);
  return { name: (estimate && replica.clients.get(estimate.clientId)?.name) ?? '' };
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
    apply: ({ id, changes }, { replica }) => ({
      estimates: patchRecord(replica.estimates, id, { ...changes, ...DRAFT_STATE }),
    }),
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
    apply: ({ id }, { replica, editedAt }) => ({
      estimates: patchRecord(replica.estimates, id, { status: 'sent', sentAt: editedAt }),
    }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.markEstimateSent', getClientName(id, context)),
    }),
  }),

  declineEstimate: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('post', '/estimates/{id}/decline', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      estimates: patchRecord(replica.estimates, id, { status: 'declined', updatedAt: editedAt }),
    }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.declineEstimate', getClientName(id, context)),
    }),
  }),

  acceptEstimate: defineMutation<{ id: string } & Required<Schemas['EstimateAcceptance']>>({
    createRequest: ({ id, ...body }) =>
      createRequest('post', '/estimates/{id}/accept', { params: { id }, body }),
    apply({ id, jobId, scheduledAt, assigneeId }, context) {
      const estimate = context.replica.estimates.get(id);
      if (!estimate || estimate.jobId) return {};
      const { clientId, vehicleId, lines, discount, taxRate } = estimate;
      const address = context.replica.clients.get(clientId)?.address ?? null;
      const terms = { clientId, vehicleId, lines, discount, taxRate };
      const site = { address, lat: null, lng: null };
      const job = {
        ...terms,
        ...site,
        id: jobId,
        estimateId: id,
        scheduledAt,
        assigneeId,
        notes: '',
      };
      return {
        ...addJob(job, context),
        estimates: [{ ...estimate, status: 'accepted', jobId, updatedAt: context.editedAt }],
      };
    },
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.acceptEstimate', getClientName(id, context)),
    }),
    getCreatedIds: ({ jobId }) => [jobId],
  }),
};
