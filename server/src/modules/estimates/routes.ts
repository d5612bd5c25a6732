import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { defineRoute } from '../../http/route.ts';
import {
  acceptanceSchema,
  estimatePatchSchema,
  estimateSchema,
  newEstimateSchema,
} from './schemas.ts';
import {
  archiveEstimate,
  createEstimate,
  getEstimate,
  listEstimates,
  updateEstimate,
} from './service.ts';
import { acceptEstimate, declineEstimate, markEstimateSent } from './transitions.ts';

const actionRoute = {
  method: 'post',
  permission: 'estimate:manage',
  params: idParamsSchema,
  response: estimateSchema,
} as const;

export const estimateRoutes = [
  ...defineRecordRoutes({
    path: '/estimates',
    noun: 'an estimate',
    readPermission: 'estimate:manage',
    writePermission: 'estimate:manage',
    schema: estimateSchema,
    newSchema: newEstimateSchema,
    patchSchema: estimatePatchSchema,
    list: listEstimates,
    get: getEstimate,
    create: createEstimate,
    update: updateEstimate,
    archive: archiveEstimate,
  }),
  defineRoute({
    ...actionRoute,
    path: '/estimates/:id/mark-sent',
    summary: 'Mark an estimate as given to the client in person',
    handler: ({ context, params }) => markEstimateSent(context, params.id),
  }),
  defineRoute({
    ...actionRoute,
    path: '/estimates/:id/accept',
    summary: 'Accept a sent estimate and create its one job; a second call is a 409',
    body: acceptanceSchema,
    handler: ({ context, params, body }) => acceptEstimate(context, params.id, body),
  }),
  defineRoute({
    ...actionRoute,
    path: '/estimates/:id/decline',
    summary: 'Decline a sent estimate',
    handler: ({ context, params }) => declineEstimate(context, params.id),
  }),
];
