import express from 'express';
import { z } from 'zod';
import { REPLY_DECISIONS } from '../../domain/estimates.ts';
import { LIMITS } from '../../domain/limits.ts';
import { createBodyFormat } from '../../http/bodyFormats.ts';
import { createFileFormat } from '../../http/responseFormats.ts';
import { definePublicRoute } from '../../http/route.ts';
import { ESTIMATE_PAGE_PATH } from './links.ts';
import { getEstimatePage, submitReply } from './service.ts';

const pageRoute = {
  path: `${ESTIMATE_PAGE_PATH}/:token`,
  params: z.object({ token: z.string() }),
  response: createFileFormat('text/html'),
};

export const estimatePageRoutes = [
  definePublicRoute({
    ...pageRoute,
    method: 'get',
    summary: "Show the client's page for an emailed estimate",
    handler: ({ context, params }) => getEstimatePage(context, params.token),
  }),
  definePublicRoute({
    ...pageRoute,
    method: 'post',
    summary: "Save the client's reply to an estimate and redirect to its page",
    status: 303,
    body: z.object({ decision: z.enum(REPLY_DECISIONS), note: z.string().default('') }),
    bodyFormat: createBodyFormat(
      'application/x-www-form-urlencoded',
      express.urlencoded({ limit: LIMITS.jsonBytes }),
      'body_too_large',
    ),
    handler: ({ context, params, body }) => submitReply(context, params.token, body),
  }),
];
