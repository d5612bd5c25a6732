import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute } from '../../http/route.ts';
import { inspectionDraftSchema, inspectionSchema, signedInspectionSchema } from './schemas.ts';
import { sendInspection } from './sendInspection.ts';
import { saveInspectionDraft, signInspection } from './service.ts';

const inspectionRoute = {
  permission: 'job:work',
  params: idParamsSchema,
  response: inspectionSchema,
} as const;

export const inspectionRoutes = [
  defineRoute({
    ...inspectionRoute,
    method: 'put',
    path: '/jobs/:id/inspection',
    summary: "Save the draft of a job's check-in inspection; the latest draft wins",
    body: inspectionDraftSchema,
    handler: ({ context, params, body }) => saveInspectionDraft(context, params.id, body),
  }),
  defineRoute({
    ...inspectionRoute,
    method: 'post',
    path: '/jobs/:id/inspection/sign',
    summary: 'Sign the inspection as the customer saw it; it cannot change afterwards',
    body: signedInspectionSchema,
    handler: ({ context, params, body }) => signInspection(context, params.id, body),
  }),
  defineRoute({
    ...inspectionRoute,
    method: 'post',
    path: '/jobs/:id/inspection/send',
    summary: 'Email the client a copy of the signed inspection',
    handler: ({ context, params }) => sendInspection(context, params.id),
  }),
];
