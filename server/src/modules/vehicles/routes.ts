import { listRecords } from '../../db/pages.ts';
import { getRow } from '../../db/records.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { newVehicleSchema, vehiclePatchSchema, vehicleSchema } from './schemas.ts';
import { archiveVehicle, createVehicle, updateVehicle } from './service.ts';
import { vehicles } from './tables.ts';

export const vehicleRoutes = defineRecordRoutes({
  path: '/vehicles',
  noun: 'a vehicle',
  readPermission: 'client:manage',
  writePermission: 'client:manage',
  schema: vehicleSchema,
  newSchema: newVehicleSchema,
  patchSchema: vehiclePatchSchema,
  list: (context, query) => listRecords(context, vehicles, query),
  get: (context, id) => getRow(context, vehicles, id),
  create: createVehicle,
  update: updateVehicle,
  archive: archiveVehicle,
});
