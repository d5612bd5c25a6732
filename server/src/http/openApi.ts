import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { shopHeadersSchema } from './authenticate.ts';
import { problemSchema } from './outputSchemas.ts';
import type { Route } from './route.ts';

function getObjectSchema(schema: z.ZodType | undefined): z.ZodObject | undefined {
  return schema instanceof z.ZodObject ? schema : undefined;
}

function describeRoute(route: Route): RouteConfig {
  const { requestContent, responseContent, access } = route;
  const isShopRoute = access !== 'public' && access !== 'user';
  const shopHeaders =
    route.method === 'get' ? shopHeadersSchema.pick({ 'x-shop-id': true }) : shopHeadersSchema;
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: {
      params: getObjectSchema(route.params),
      query: getObjectSchema(route.query),
      headers: isShopRoute ? shopHeaders : undefined,
      body: requestContent
        ? {
            required: true,
            content: { [requestContent.contentType]: { schema: requestContent.schema } },
          }
        : undefined,
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: responseContent
          ? { [responseContent.contentType]: { schema: responseContent.schema } }
          : undefined,
      },
      default: {
        description: 'Problem details (RFC 9457)',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Glossbay API', version: '0.1.0' },
  });
}
