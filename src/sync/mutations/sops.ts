import { createRequest } from '@/backend/request';
import type { Sop } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import { createRecordFields, formatContent, patchRecord, type Edit, type New } from './recordEdits';

export type SopFields = Pick<Sop, 'title' | 'category' | 'steps'>;

export const sopMutations = {
  createSop: defineMutation<New<SopFields>>({
    createRequest: (body) => createRequest('post', '/sops', { body }),
    apply: (sop, context) => ({ sops: [{ ...createRecordFields(context), ...sop }] }),
    describe: (sop) => ({
      title: i18n.t('sync:mutations.createSop', { name: sop.title }),
      content: formatContent(sop),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateSop: defineMutation<Edit<SopFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/sops/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica }) => ({ sops: patchRecord(replica.sops, id, changes) }),
    describe: ({ id, changes }, { replica }) => ({
      title: i18n.t('sync:mutations.updateSop', { name: replica.sops.get(id)?.title ?? '' }),
      content: formatContent(changes),
    }),
  }),

  deleteSop: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/sops/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      sops: patchRecord(replica.sops, id, { archivedAt: editedAt }),
      services: [...replica.services.values()]
        .filter((service) => service.sopId === id)
        .map((service) => ({ ...service, sopId: null })),
    }),
    describe: ({ id }, { replica }) => ({
      title: i18n.t('sync:mutations.deleteSop', { name: replica.sops.get(id)?.title ?? '' }),
    }),
  }),
};
