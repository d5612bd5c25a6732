import { idParamsSchema } from '../../http/inputSchemas.ts';
import { defineRoute } from '../../http/route.ts';
import { newPaymentSchema, paymentSchema } from './schemas.ts';
import { recordPayment, voidPayment } from './service.ts';

const paymentRoute = {
  method: 'post',
  permission: 'billing:manage',
  params: idParamsSchema,
  response: paymentSchema,
} as const;

export const paymentRoutes = [
  defineRoute({
    ...paymentRoute,
    path: '/jobs/:id/payments',
    summary: 'Record a deposit or a payment against a job',
    status: 201,
    body: newPaymentSchema,
    handler: ({ context, params, body }) => recordPayment(context, params.id, body),
  }),
  defineRoute({
    ...paymentRoute,
    path: '/payments/:id/void',
    summary: 'Void a payment; it stays listed and no longer counts',
    handler: ({ context, params }) => voidPayment(context, params.id),
  }),
];
