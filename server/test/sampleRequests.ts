import { signedInspection } from './inspections.ts';
import { getSubschemas, resolveSchema, type JsonSchema, type Operation } from './openApi.ts';
import { JPEG } from './photos.ts';
import type { PopulatedShop } from './populatedShop.ts';
import type { Api } from './testServer.ts';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const SAMPLES_BY_FORMAT: Record<string, string> = {
  uuid: UNKNOWN_ID,
  date: '2030-06-03',
  'date-time': '2030-06-03T15:00:00Z',
  email: 'sample@shop.example',
};

/** Values by field name. The `{id}` of a path is listed under the path's first segment. */
type Samples = Record<string, unknown>;

export function getRecordSamples(fixture: PopulatedShop): Samples {
  const { shop, product, sop, service, client, vehicle, estimate, job, detailer } = fixture;
  return {
    '/shops': shop.id,
    '/members': detailer.user.id,
    '/products': product.id,
    '/sops': sop.id,
    '/services': service.id,
    '/clients': client.id,
    '/vehicles': vehicle.id,
    '/estimates': estimate.id,
    '/jobs': job.id,
    '/invoices': fixture.invoice.id,
    '/payments': fixture.payment.id,
    key: fixture.photo.storageKey,
    userId: detailer.user.id,
    productId: product.id,
    clientId: client.id,
    vehicleId: vehicle.id,
    jobId: job.id,
    lineId: job.lines[0].id,
    sopStepId: sop.steps[0].id,
    signature: signedInspection.signature,
  };
}

/** Returns a minimal value that fits `reference`: only required fields, taken from `samples`. */
function createSample(reference: JsonSchema, name: string, samples: Samples): unknown {
  const schema = resolveSchema(reference);
  const [subschema] = getSubschemas(schema);
  if (name in samples) return samples[name];
  if (subschema) return createSample(subschema, name, samples);
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([field]) => schema.required?.includes(field))
          .map(([field, fieldSchema]) => [field, createSample(fieldSchema, field, samples)]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () =>
        createSample(schema.items ?? {}, '', samples),
      );
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    default:
      return SAMPLES_BY_FORMAT[schema.format ?? ''] ?? '1';
  }
}

/** Sends `operation` a request made from its schemas. An id outside `samples` matches no record. */
export function sendSampleRequest(api: Api, operation: Operation, samples: Samples = {}) {
  const collection = `/${operation.path.split('/')[1]}`;
  const query: Record<string, unknown> = {};
  let path = operation.path;
  for (const { name, schema, required, in: location } of operation.parameters ?? []) {
    const value = createSample(schema, name === 'id' ? collection : name, samples);
    if (location === 'path') path = path.replace(`{${name}}`, String(value));
    if (location === 'query' && required) query[name] = value;
  }

  const request = api[operation.method](path).query(query);
  const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  if (!contentType || !content) return request;
  const body = createSample(content.schema, '', samples);
  if (contentType !== 'multipart/form-data') return request.type(contentType).send(body as object);
  const { photo, ...fields } = body as Record<string, string>;
  return request.field(fields).attach('photo', JPEG, 'photo.jpg');
}
