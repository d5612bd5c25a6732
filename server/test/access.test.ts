import { describe, expect, it } from 'vitest';
import { hasPermission, ROLES } from '../src/domain/permissions.ts';
import { getShop } from '../src/modules/shops/service.ts';
import { createMember, createShop } from './factories.ts';
import { operations } from './openApi.ts';
import { createPopulatedShop } from './populatedShop.ts';
import { getRecordSamples, sendSampleRequest } from './sampleRequests.ts';
import { createApi, dependencies } from './testServer.ts';

// Every case comes from openapi.json, so a new route is tested as soon as it is defined.

const shopOperations = operations.flatMap(({ access, ...operation }) =>
  access === 'public' || access === 'user' ? [] : [{ ...operation, access }],
);
const privateOperations = operations.filter(({ access }) => access !== 'public');

const targetShop = await createPopulatedShop();
const targetSamples = getRecordSamples(targetShop);
const otherShop = await createShop();

const owner = await createShop();
const membersByRole = {
  owner,
  manager: await createMember(owner.shop.id, 'manager'),
  detailer: await createMember(owner.shop.id, 'detailer'),
};

async function getTargetChangeSeq() {
  return (await getShop(dependencies, targetShop.shop.id)).changeSeq;
}

it('has no public route but health, sign-in and the estimate page', () => {
  const publicPaths = operations
    .filter(({ access }) => access === 'public')
    .map(({ path }) => path);

  expect([...new Set(publicPaths)].sort()).toEqual([
    '/auth/code',
    '/auth/login',
    '/auth/methods',
    '/auth/verify',
    '/estimate/{token}',
    '/health',
  ]);
});

describe('without a valid token', () => {
  it.each(privateOperations)('$name answers 401', async (operation) => {
    const withoutToken = await sendSampleRequest(createApi(), operation, targetSamples);
    const withUnknownToken = await sendSampleRequest(
      createApi('unknown'),
      operation,
      targetSamples,
    );

    expect([withoutToken.status, withUnknownToken.status]).toEqual([401, 401]);
  });
});

describe("with another shop's token", () => {
  it.each(shopOperations)('$name refuses X-Shop-Id', async (operation) => {
    const request = sendSampleRequest(otherShop.api, operation, targetSamples);

    const response = await request.set('X-Shop-Id', targetShop.shop.id);

    expect(response.body.code).toBe('membership_required');
  });

  const recordOperations = privateOperations.filter(({ parameters = [] }) =>
    parameters.some((parameter) => parameter.in === 'path' && parameter.schema.format === 'uuid'),
  );
  it.each(recordOperations)("$name answers 404 for the shop's record", async (operation) => {
    const response = await sendSampleRequest(otherShop.api, operation, targetSamples);

    expect(response.status, response.text).toBe(404);
  });

  const otherOperations = shopOperations.filter(({ path }) => !path.includes('{'));
  it.each(otherOperations)('$name neither reads nor changes the shop', async (operation) => {
    const changeSeq = await getTargetChangeSeq();

    const response = await sendSampleRequest(otherShop.api, operation, targetSamples);

    expect(response.status).toBeLessThan(500);
    expect(JSON.stringify(response.body)).not.toContain(targetShop.shop.id);
    expect(await getTargetChangeSeq()).toBe(changeSeq);
  });
});

describe.each(ROLES)('with the role %s', (role) => {
  const cases = shopOperations.map((operation) => ({
    ...operation,
    isAllowed: hasPermission(role, operation.access),
  }));
  // The sample role of an invitation is one that a manager may grant.
  const samples = { role: 'detailer' };

  it.each(cases)('$name is allowed: $isAllowed', async (operation) => {
    const response = await sendSampleRequest(membersByRole[role].api, operation, samples);

    expect(response.status).toBeLessThan(500);
    expect([401, 403].includes(response.status)).toBe(!operation.isAllowed);
  });
});

it('lets a detailer delete nothing', () => {
  const allowedDeletions = shopOperations.filter(
    ({ method, access }) => method === 'delete' && hasPermission('detailer', access),
  );

  expect(allowedDeletions.map(({ name }) => name)).toEqual([]);
});
