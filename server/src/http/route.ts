import type { Request, Response } from 'express';
import { z } from 'zod';
import type { PublicContext, ShopContext, UserContext } from '../context.ts';
import { hasPermission, type Permission } from '../domain/permissions.ts';
import { authenticateMember, authenticateUser } from './authenticate.ts';
import { jsonBodyFormat, type BodyFormat } from './bodyFormats.ts';
import { parseInput } from './parseInput.ts';
import { Problem } from './problem.ts';
import { createJsonFormat, type ResponseFormat } from './responseFormats.ts';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface RouteDefinition<Context, Params, Query, Body, Result> {
  method: Method;
  path: string;
  summary: string;
  /** Defaults to 200, or to 204 with `noContent`. */
  status?: number;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to JSON. */
  bodyFormat?: BodyFormat;
  response: z.ZodType<Result> | ResponseFormat<Result>;
  handler: (input: {
    context: Context;
    params: Params;
    query: Query;
    body: Body;
  }) => Promise<NoInfer<Result>>;
}

/** `public` needs no token, `user` needs a session, and a permission needs a role in the shop. */
export type Access = 'public' | 'user' | Permission;

export interface Route {
  method: Method;
  path: string;
  summary: string;
  access: Access;
  status: number;
  params?: z.ZodType;
  query?: z.ZodType;
  requestContent: { contentType: string; schema: z.ZodType } | null;
  responseContent: { contentType: string; schema: z.ZodType } | null;
  handle(context: PublicContext, request: Request, response: Response): Promise<void>;
}

type Authorize<Context> = (
  context: PublicContext,
  request: Request,
) => Promise<{ context: Context; canReadMoney: boolean }>;

function createRoute<Context, Params, Query, Body, Result>(
  definition: RouteDefinition<Context, Params, Query, Body, Result>,
  access: Access,
  authorize: Authorize<Context>,
): Route {
  const { method, path, summary, params, query, body, bodyFormat = jsonBodyFormat } = definition;
  const responseFormat =
    definition.response instanceof z.ZodType
      ? createJsonFormat(definition.response)
      : definition.response;
  const status = definition.status ?? (responseFormat.content ? 200 : 204);
  const paramsSchema = params ?? z.custom<Params>();
  const querySchema = query ?? z.custom<Query>();
  const bodySchema = body ?? z.custom<Body>();

  return {
    method,
    path,
    summary,
    access,
    status,
    params,
    query,
    requestContent: body ? { contentType: bodyFormat.contentType, schema: body } : null,
    responseContent: responseFormat.content,
    async handle(publicContext, request, response) {
      const { context, canReadMoney } = await authorize(publicContext, request);
      const result = await definition.handler({
        context,
        params: parseInput(paramsSchema, request.params),
        query: parseInput(querySchema, request.query),
        body: parseInput(bodySchema, body && (await bodyFormat.read(request, response))),
      });
      await responseFormat.send(response.status(status), result, canReadMoney);
    },
  };
}

/** Defines a route for the members of a shop whose role has `permission`. */
export function defineRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<ShopContext, Params, Query, Body, Result> & {
    permission: Permission;
  },
): Route {
  const { permission } = definition;
  return createRoute(definition, permission, async (publicContext, request) => {
    const context = await authenticateMember(publicContext, request);
    if (!hasPermission(context.role, permission)) {
      throw new Problem(403, 'forbidden', `Role ${context.role} lacks permission ${permission}.`);
    }
    return { context, canReadMoney: hasPermission(context.role, 'money:read') };
  });
}

/** Defines a route for any signed-in user, with or without a shop. */
export function defineUserRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<UserContext, Params, Query, Body, Result>,
): Route {
  return createRoute(definition, 'user', async (publicContext, request) => ({
    context: await authenticateUser(publicContext, request),
    canReadMoney: false,
  }));
}

/** Defines a route that needs no token. */
export function definePublicRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<PublicContext, Params, Query, Body, Result>,
): Route {
  return createRoute(definition, 'public', async (context) => ({ context, canReadMoney: false }));
}
