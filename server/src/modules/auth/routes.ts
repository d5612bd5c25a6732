import { z } from 'zod';
import { CODE_RESEND_SECONDS } from '../../domain/signIn.ts';
import { noContent } from '../../http/responseFormats.ts';
import { definePublicRoute, defineUserRoute } from '../../http/route.ts';
import { sendCode } from './codes.ts';
import { changePassword } from './passwords.ts';
import {
  codeSignInSchema,
  emailBodySchema,
  passwordChangeSchema,
  passwordSignInSchema,
  signInResultSchema,
} from './schemas.ts';
import { endSession } from './sessions.ts';
import { getSignInMethods, signInWithCode, signInWithPassword } from './signIn.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/methods',
    summary: 'Get whether an address can sign in with a password',
    body: emailBodySchema,
    response: z.object({ hasPassword: z.boolean() }),
    handler: ({ context, body }) => getSignInMethods(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Email a one-time code',
    body: emailBodySchema,
    response: z.object({ resendAfterSeconds: z.int() }),
    async handler({ context, body }) {
      await sendCode(context, body.email);
      return { resendAfterSeconds: CODE_RESEND_SECONDS };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in with an emailed code',
    body: codeSignInSchema,
    response: signInResultSchema,
    handler: ({ context, body }) => signInWithCode(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: passwordSignInSchema,
    response: signInResultSchema,
    handler: ({ context, body }) => signInWithPassword(context, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/auth/password',
    summary: "Set a password, or change it and end the user's other sessions",
    body: passwordChangeSchema,
    response: noContent,
    handler: ({ context, body }) => changePassword(context, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session',
    response: noContent,
    handler: ({ context }) => endSession(context, context.tokenHash),
  }),
];
