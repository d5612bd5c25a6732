import { listRecords } from '../../db/pages.ts';
import { getRow } from '../../db/records.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { newClientSchema, clientPatchSchema, clientSchema } from './schemas.ts';
import { archiveClient, createClient, updateClient } from './service.ts';
import { clients } from './tables.ts';

export const clientRoutes = defineRecordRoutes({
  path: '/clients',
  noun: 'a client',
  readPermission: 'client:manage',
  writePermission: 'client:manage',
  schema: clientSchema,
  newSchema: newClientSchema,
  patchSchema: clientPatchSchema,
  list: (context, query) => listRecords(context, clients, query),
  get: (context, id) => getRow(context, clients, id),
  create: createClient,
  update: updateClient,
  archive: archiveClient,
});
