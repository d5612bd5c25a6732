import { listRecords } from '../../db/pages.ts';
import { getRow } from '../../db/records.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { newSopSchema, sopPatchSchema, sopSchema } from './schemas.ts';
import { archiveSop, createSop, updateSop } from './service.ts';
import { sops } from './tables.ts';

export const sopRoutes = defineRecordRoutes({
  path: '/sops',
  noun: 'an SOP',
  readPermission: 'sop:read',
  writePermission: 'sop:manage',
  schema: sopSchema,
  newSchema: newSopSchema,
  patchSchema: sopPatchSchema,
  list: (context, query) => listRecords(context, sops, query),
  get: (context, id) => getRow(context, sops, id),
  create: createSop,
  update: updateSop,
  archive: archiveSop,
});
