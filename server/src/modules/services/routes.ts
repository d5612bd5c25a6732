import { listRecords } from '../../db/pages.ts';
import { getRow } from '../../db/records.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { newServiceSchema, servicePatchSchema, serviceSchema } from './schemas.ts';
import { archiveService, createService, updateService } from './service.ts';
import { services } from './tables.ts';

export const serviceRoutes = defineRecordRoutes({
  path: '/services',
  noun: 'a service',
  readPermission: 'service:manage',
  writePermission: 'service:manage',
  schema: serviceSchema,
  newSchema: newServiceSchema,
  patchSchema: servicePatchSchema,
  list: (context, query) => listRecords(context, services, query),
  get: (context, id) => getRow(context, services, id),
  create: createService,
  update: updateService,
  archive: archiveService,
});
