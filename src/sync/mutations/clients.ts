import { getVehicleTitle } from '@domain/vehicles';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { i18n } from '@/i18n/i18n';
import { defineMutation, type MutationContext } from '../mutation';
import { createRecordFields, formatContent, patchRecord, type Edit, type New } from './recordEdits';

export type ClientFields = Required<Schemas['ClientPatch']>;
export type VehicleFields = Required<Schemas['VehiclePatch']>;

function getVehicleName(id: string, { replica }: MutationContext): { name: string } {
  const vehicle = replica.vehicles.get(id);
  return { name: vehicle ? getVehicleTitle(vehicle) : '' };
}

export const clientMutations = {
  createClient: defineMutation<New<ClientFields>>({
    createRequest: (body) => createRequest('post', '/clients', { body }),
    apply: (client, context) => ({ clients: [{ ...createRecordFields(context), ...client }] }),
    describe: (client) => ({
      title: i18n.t('sync:mutations.createClient', { name: client.name }),
      content: formatContent(client),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateClient: defineMutation<Edit<ClientFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/clients/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica }) => ({
      clients: patchRecord(replica.clients, id, changes),
      jobs: [...replica.jobs.values()]
        .filter((job) => job.clientId === id)
        .map((job) => ({ ...job, client: { ...job.client, ...changes } })),
    }),
    describe: ({ id, changes }, { replica }) => ({
      title: i18n.t('sync:mutations.updateClient', { name: replica.clients.get(id)?.name ?? '' }),
      content: formatContent(changes),
    }),
  }),

  deleteClient: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/clients/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      clients: patchRecord(replica.clients, id, { archivedAt: editedAt }),
      vehicles: [...replica.vehicles.values()]
        .filter((vehicle) => vehicle.clientId === id && !vehicle.archivedAt)
        .map((vehicle) => ({ ...vehicle, archivedAt: editedAt })),
    }),
    describe: ({ id }, { replica }) => ({
      title: i18n.t('sync:mutations.deleteClient', { name: replica.clients.get(id)?.name ?? '' }),
    }),
  }),

  createVehicle: defineMutation<New<VehicleFields & { clientId: string }>>({
    createRequest: (body) => createRequest('post', '/vehicles', { body }),
    apply: (vehicle, context) => ({ vehicles: [{ ...createRecordFields(context), ...vehicle }] }),
    describe: (vehicle) => ({
      title: i18n.t('sync:mutations.createVehicle', { name: getVehicleTitle(vehicle) }),
      content: formatContent(vehicle),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateVehicle: defineMutation<Edit<VehicleFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/vehicles/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, { replica }) => ({
      vehicles: patchRecord(replica.vehicles, id, changes),
      jobs: [...replica.jobs.values()]
        .filter((job) => job.vehicleId === id)
        .map((job) => ({ ...job, vehicle: { ...job.vehicle, ...changes } })),
    }),
    describe: ({ id, changes }, context) => ({
      title: i18n.t('sync:mutations.updateVehicle', getVehicleName(id, context)),
      content: formatContent(changes),
    }),
  }),

  deleteVehicle: defineMutation<{ id: string }>({
    createRequest: (params) => createRequest('delete', '/vehicles/{id}', { params }),
    apply: ({ id }, { replica, editedAt }) => ({
      vehicles: patchRecord(replica.vehicles, id, { archivedAt: editedAt }),
    }),
    describe: ({ id }, context) => ({
      title: i18n.t('sync:mutations.deleteVehicle', getVehicleName(id, context)),
    }),
  }),
};
