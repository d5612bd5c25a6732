import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getSubschemas,
  operations,
  resolveSchema,
  type JsonSchema,
  type Operation,
} from './openApi.ts';
import { createPopulatedShop } from './populatedShop.ts';
import { getRecordSamples } from './sampleRequests.ts';

const seed = Number(process.env.SEED ?? 1);
const requestCount = Number(process.env.REQUEST_COUNT ?? 25);

const DECIMALS = ['0', '1', '0.000001', '12.5', '999999999.999999', '100'];
const HOSTILE_VALUES = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  '-1',
  '1e400',
  'NaN',
  '__proto__',
  "'; --",
  '<b>',
  '😀'.repeat(3000),
  '0000-01-01',
  '9999-12-31T23:59:59-23:59',
  '2030-02-30',
  -1,
  2 ** 31,
  2 ** 53,
  0.5,
  [],
  [null],
  {},
];

const VALUES_BY_FORMAT = {
  uuid: fc.uuid(),
  date: fc.constantFrom('1970-01-01', '2030-06-03', '2030-07-01', '2999-12-31'),
  'date-time': fc.constantFrom(
    '1970-01-01T00:00:00+14:00',
    '2030-06-03T15:00:00Z',
    '2999-12-31T23:59:59-12:00',
  ),
  email: fc.constantFrom('random@shop.example', "o'neil+x@shop.example"),
};

function createValidArbitrary(schema: JsonSchema, samples: object): fc.Arbitrary<unknown> {
  const subschemas = getSubschemas(schema);
  if (subschemas.length > 0)
    return fc.oneof(...subschemas.map((subschema) => createArbitrary(subschema, samples)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        name in samples ? fc.constant(samples[name]) : createArbitrary(field, samples),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createArbitrary(schema.items ?? {}, samples), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constantFrom(0, 1, 999, 2020);
    default:
      if (schema.format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[schema.format];
      return schema.pattern
        ? fc.constantFrom(...DECIMALS)
        : fc.string({ unit: 'grapheme', minLength: 1 });
  }
}

/** Mostly fits `schema`, so that requests get past validation, with a wrong value here and there. */
function createArbitrary(schema: JsonSchema, samples: object): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 18, arbitrary: createValidArbitrary(resolveSchema(schema), samples) },
    { weight: 1, arbitrary: fc.constantFrom(...HOSTILE_VALUES) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}

function createRequests(operation: Operation, samples: object) {
  const parameters = operation.parameters ?? [];
  const getSchemas = (location: string) =>
    Object.fromEntries(
      parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, schema]),
    );
  const collectionId = samples[`/${operation.path.split('/')[1]}`];
  const pathSchema = {
    type: 'object',
    properties: getSchemas('path'),
    required: Object.keys(getSchemas('path')),
  };
  const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const arbitrary = fc.record({
    params: createValidArbitrary(
      pathSchema,
      collectionId ? { ...samples, id: collectionId } : samples,
    ),
    query: createValidArbitrary({ type: 'object', properties: getSchemas('query') }, samples),
    body: content ? createArbitrary(content.schema, samples) : fc.constant(undefined),
  });
  return fc
    .sample(arbitrary, { seed, numRuns: requestCount })
    .map((request) => ({ ...request, contentType }));
}

function encodeValue(value: unknown): string {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 500),
  );
}

const operationsWithInput = operations.filter(
  ({ requestBody, parameters = [] }) =>
    requestBody || parameters.some((parameter) => parameter.in === 'query'),
);

describe('random requests never give a 500', () => {
  it.each(operationsWithInput)('$name', async (operation) => {
    const fixture = await createPopulatedShop();
    const samples = { ...getRecordSamples(fixture), serviceItemId: fixture.service.id };
    const failures = [];

    for (const { params, query, body, contentType } of createRequests(operation, samples)) {
      const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(params[name]));
      const queryText = Object.entries(query)
        .map(([name, value]) => `${name}=${encodeValue(value)}`)
        .join('&');
      const request = fixture.api[operation.method](`${path}?${queryText}`);
      const response = await (contentType
        ? request.type(contentType).send(JSON.stringify(body))
        : request);
      if (response.status === 500) failures.push({ path, query, body });
    }

    expect(failures).toEqual([]);
  });
});
