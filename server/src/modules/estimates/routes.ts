import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRecordRoutes } from '../../http/recordRoutes.ts';
import { createFileFormat } from '../../http/responseFormats.ts';
import { defineRoute } from '../../http/route.ts';
import { downloadEstimatePdf } from './document.ts';
import { renewEstimate, updateEstimate } from './edits.ts';
import {
  acceptanceSchema,
  estimatePatchSchema,
  estimateSchema,
  newEstimateSchema,
} from './schemas.ts';
import { sendEstimate } from './sendEstimate.ts';
import { archiveEstimate, createEstimate, getEstimate, listEstimates } from './service.ts';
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
    method: 'get',
    path: '/estimates/:id/pdf',
    summary: 'Download an estimate as a PDF',
    permission: 'estimate:manage',
    params: idParamsSchema,
    response: createFileFormat('application/pdf'),
    handler: ({ context, params }) => downloadEstimatePdf(context, params.id),
  }),
  defineRoute({
    ...actionRoute,
    path: '/estimates/:id/send',
    summary: 'Email an estimate to the client, with its PDF and a link to reply',
    handler: ({ context, params }) => sendEstimate(context, params.id),
  }),
  defineRoute({
    ...actionRoute,
    path: '/estimates/:id/renew',
    summary: 'Return an expired estimate to draft, valid for 30 days from today',
    handler: ({ context, params }) => renewEstimate(context, params.id),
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
