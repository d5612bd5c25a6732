import { createRequest } from '@/backend/request';
import type { Product, Schemas, Service } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import type { Replica } from '../replica';
import { createRecordFields, formatContent, patchRecord, type Edit, type New } from './recordEdits';

export type ServiceFields = Pick<Service, keyof Schemas['ServicePatch']>;

function lockUnits(replica: Replica, recipeLines: Service['recipeLines'] = []): Product[] {
  return recipeLines.flatMap(({ productId }) =>
    patchRecord(replica.products, productId, { isUnitLocked: true }),
  );
}

export const serviceMutations = {
  createService: defineMutation<New<ServiceFields>>({
    createRequest: (body) => createRequest('post', '/services', { body }),
    apply: (service, context) => ({
      services: [{ ...createRecordFields(context), ...service }],
      products: lockUnits(context.replica, service.recipeLines),
    }),
    describe: (service) => ({
      title: i18n.t('sync:mutations.createService', { name: service.name }),
      content: formatContent(service),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateService: defineMutation<Edit<ServiceFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/services/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica }) => ({
      services: patchRecord(replica.services, id, changes),
      products: lockUnits(replica, changes.recipeLines),
    }),
    describe: ({ id, changes }, { replica }) => ({
      title: i18n.t('sync:mutations.updateService', { name: replica.services.get(id)?.name ?? '' }),
      content: formatContent(changes),
    }),
  }),

  deleteService: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/services/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      services: patchRecord(replica.services, id, { archivedAt: editedAt }),
    }),
    describe: ({ id }, { replica }) => ({
      title: i18n.t('sync:mutations.deleteService', { name: replica.services.get(id)?.name ?? '' }),
    }),
  }),
};
