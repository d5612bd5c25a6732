import { readFileSync } from 'node:fs';
import type { Route } from '../src/http/route.ts';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  description?: string;
  enum?: unknown[];
  minimum?: number;
  minItems?: number;
  required?: string[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  allOf?: JsonSchema[];
}

type Content = Record<string, { schema: JsonSchema }>;

interface OperationObject {
  'x-access': Route['access'];
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

const document: {
  paths: Record<string, Record<Route['method'], OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../openapi.json', import.meta.url), 'utf8'));

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    name: `${method.toUpperCase()} ${path}`,
    method: method as Route['method'],
    path,
    access: operation['x-access'],
  })),
);

export type Operation = (typeof operations)[number];

export function resolveSchema(schema: JsonSchema): JsonSchema {
  return document.components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

export function getSubschemas(schema: JsonSchema): JsonSchema[] {
  return schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
}
