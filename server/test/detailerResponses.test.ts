import { expect, it } from 'vitest';
import { hasPermission } from '../src/domain/permissions.ts';
import { get } from './factories.ts';
import { getSubschemas, operations, resolveSchema, type JsonSchema } from './openApi.ts';
import { createPopulatedShop } from './populatedShop.ts';
import { getRecordSamples, sendSampleRequest } from './sampleRequests.ts';

const MONEY_FIELD_PATTERN =
  /cost|price|margin|profit|discount|tax|labor|revenue|balance|payment|invoice|^amount|total$/i;

const detailerOperations = operations.filter(
  ({ access }) => access === 'user' || (access !== 'public' && hasPermission('detailer', access)),
);

const fixture = await createPopulatedShop();

function findMoneyKeys(value: unknown): string[] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    MONEY_FIELD_PATTERN.test(key) ? [key] : findMoneyKeys(child),
  );
}

/** Returns the money fields that `reference` declares without marking them as financial. */
function findUnmarkedMoneyFields(reference: JsonSchema): string[] {
  const schema = resolveSchema(reference);
  const unmarkedFields = Object.entries(schema.properties ?? {}).filter(([, field]) =>
    [field, ...getSubschemas(field)].every((part) => part.description !== 'Absent for detailers.'),
  );
  return [
    ...unmarkedFields.flatMap(([name, field]) =>
      MONEY_FIELD_PATTERN.test(name) ? [name] : findUnmarkedMoneyFields(field),
    ),
    ...[schema.items ?? [], getSubschemas(schema)].flat().flatMap(findUnmarkedMoneyFields),
  ];
}

// The sync response also declares collections that detailers never get. The next test covers it.
it.each(detailerOperations.filter(({ path }) => path !== '/sync'))(
  '$name declares no money field that a detailer would get',
  ({ responses }) => {
    const schemas = Object.values(responses).flatMap(({ content = {} }) => Object.values(content));

    expect(schemas.flatMap(({ schema }) => findUnmarkedMoneyFields(schema))).toEqual([]);
  },
);

it.each(detailerOperations.filter(({ access }) => access !== 'user'))(
  '$name sends a detailer no cost, price or margin',
  async (operation) => {
    const samples = getRecordSamples(fixture);

    const response = await sendSampleRequest(fixture.detailer.api, operation, samples);

    // A 409 is the answer of an action that the completed job no longer allows.
    expect([200, 201, 204, 409], response.text).toContain(response.status);
    expect(findMoneyKeys(response.body)).toEqual([]);
  },
);

it('sends the owner the money fields of the same records', async () => {
  expect(findMoneyKeys(await get(fixture.api, '/sync'))).toEqual(
    expect.arrayContaining(['costPerContainer', 'laborRate', 'payments', 'price', 'unitPrice']),
  );
});
