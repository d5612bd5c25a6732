import type { z } from 'zod';
import type { ShopContext } from '../context.ts';
import type { Page } from '../db/pages.ts';
import type { Permission } from '../domain/permissions.ts';
import { idParamsSchema, pageQuerySchema, type PageQuery } from './inputSchemas.ts';
import { createPageSchema } from './outputSchemas.ts';
import { noContent } from './responseFormats.ts';
import { defineRoute, type Route } from './route.ts';

interface RecordResource<Item, NewItem, Patch> {
  path: string;
  /** The singular name in summaries, with its article. */
  noun: string;
  readPermission: Permission;
  writePermission: Permission;
  schema: z.ZodType<Item>;
  newSchema: z.ZodType<NewItem>;
  patchSchema: z.ZodType<Patch>;
  list(context: ShopContext, query: PageQuery): Promise<Page<NoInfer<Item>>>;
  get(context: ShopContext, id: string): Promise<NoInfer<Item>>;
  create(context: ShopContext, input: NoInfer<NewItem>): Promise<NoInfer<Item>>;
  update(context: ShopContext, id: string, patch: NoInfer<Patch>): Promise<NoInfer<Item>>;
  /** Omitted for a record that is never deleted. */
  archive?(context: ShopContext, id: string): Promise<void>;
}

/** Defines the list, get, create, update and delete routes that every kind of record has. */
export function defineRecordRoutes<Item, NewItem, Patch>(
  resource: RecordResource<Item, NewItem, Patch>,
): Route[] {
  const { path, noun, readPermission, writePermission, schema, archive } = resource;
  const itemRoute = { path: `${path}/:id`, params: idParamsSchema };
  const routes = [
    defineRoute({
      method: 'get',
      path,
      summary: `List ${path.slice(1)}, oldest first`,
      permission: readPermission,
      query: pageQuerySchema,
      response: createPageSchema(schema),
      handler: ({ context, query }) => resource.list(context, query),
    }),
    defineRoute({
      method: 'post',
      path,
      summary: `Create ${noun}`,
      permission: writePermission,
      status: 201,
      body: resource.newSchema,
      response: schema,
      handler: ({ context, body }) => resource.create(context, body),
    }),
    defineRoute({
      ...itemRoute,
      method: 'get',
      summary: `Get ${noun}`,
      permission: readPermission,
      response: schema,
      handler: ({ context, params }) => resource.get(context, params.id),
    }),
    defineRoute({
      ...itemRoute,
      method: 'patch',
      summary: `Change ${noun}; the latest edit wins per field`,
      permission: writePermission,
      body: resource.patchSchema,
      response: schema,
      handler: ({ context, params, body }) => resource.update(context, params.id, body),
    }),
  ];
  if (!archive) return routes;

  const deleteRoute = defineRoute({
    ...itemRoute,
    method: 'delete',
    summary: `Archive ${noun}: gone from lists, intact in history`,
    permission: writePermission,
    response: noContent,
    handler: ({ context, params }) => archive(context, params.id),
  });
  return [...routes, deleteRoute];
}
