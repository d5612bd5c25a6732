import { randomUUID } from 'node:crypto';
import { insertRecord } from '../src/db/records.ts';
import { writeShop } from '../src/db/writeShop.ts';
import type { Role } from '../src/domain/permissions.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import { users } from '../src/modules/auth/tables.ts';
import { createShopScope, getShop } from '../src/modules/shops/service.ts';
import { memberships } from '../src/modules/team/tables.ts';
import { createApi, dependencies, type Api } from './testServer.ts';

/** Posts `body` and returns the response's body. Fails unless the request succeeds. */
export async function post(api: Api, path: string, body: object = {}) {
  const response = await api.post(path).send(body);
  if (!response.ok) throw new Error(`POST ${path} gave ${response.status}: ${response.text}`);
  return response.body;
}

export async function get(api: Api, path: string) {
  return (await api.get(path).expect(200)).body;
}

export async function createUser() {
  const id = randomUUID();
  const createdAt = dependencies.getNow().toISOString();
  const user = { id, email: `${id}@shop.example`, displayName: 'Test User', createdAt };
  await dependencies.db.insert(users).values(user);
  const token = await createSession(dependencies, id);
  return { user, token, api: createApi(token) };
}

/** Creates a shop and returns its owner's HTTP client. */
export async function createShop(fields: object = {}) {
  const owner = await createUser();
  const shop = await post(owner.api, '/shops', {
    name: 'Shine Works',
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'America/Chicago',
    ...fields,
  });
  return { ...owner, shop };
}

export async function createMember(shopId: string, role: Role) {
  const member = await createUser();
  const scope = createShopScope(dependencies, await getShop(dependencies, shopId), null);
  await writeShop(scope, (write) =>
    insertRecord(write, memberships, { id: member.user.id, role, status: 'active' }),
  );
  return member;
}

export function createProduct(api: Api, fields: object = {}) {
  return post(api, '/products', {
    name: 'All Purpose Cleaner',
    category: 'Cleaners',
    containerSize: '128',
    unit: 'oz',
    costPerContainer: '64',
    qtyOnHand: '256',
    reorderLevel: '32',
    ...fields,
  });
}

export async function createClientWithVehicle(api: Api, vehicleFields: object = {}) {
  const client = await post(api, '/clients', {
    name: 'Test Client',
    email: `${randomUUID()}@client.example`,
  });
  const vehicleInput = { clientId: client.id, make: 'Toyota', model: 'Tacoma', ...vehicleFields };
  return { client, vehicle: await post(api, '/vehicles', vehicleInput) };
}

/** Creates a shop with a draft estimate for one 150.00 service that uses one product. */
export async function createDraftEstimate({ rtuAmount = '22', dilutionN = '10' } = {}) {
  const owner = await createShop();
  const { api } = owner;
  const product = await createProduct(api);
  const sop = await post(api, '/sops', {
    title: 'Wash',
    steps: [{ text: 'Rinse' }, { text: 'Dry' }],
  });
  const service = await post(api, '/services', {
    name: 'Full Detail',
    price: '150',
    durationMin: 120,
    sopId: sop.id,
    recipeLines: [{ productId: product.id, rtuAmount, dilutionN }],
  });
  const { client, vehicle } = await createClientWithVehicle(api);
  const estimate = await post(api, '/estimates', {
    clientId: client.id,
    vehicleId: vehicle.id,
    lines: [{ serviceItemId: service.id, qty: 1 }],
  });
  return { ...owner, product, sop, service, client, vehicle, estimate };
}

export async function createSentEstimate(recipe = {}) {
  const fixture = await createDraftEstimate(recipe);
  const estimate = await post(fixture.api, `/estimates/${fixture.estimate.id}/mark-sent`);
  return { ...fixture, estimate };
}

export async function createScheduledJob(recipe = {}) {
  const fixture = await createSentEstimate(recipe);
  const estimate = await post(fixture.api, `/estimates/${fixture.estimate.id}/accept`, {
    scheduledAt: '2030-06-04T14:00:00Z',
  });
  return { ...fixture, estimate, job: await get(fixture.api, `/jobs/${estimate.jobId}`) };
}

export async function createStartedJob(recipe = {}) {
  const fixture = await createScheduledJob(recipe);
  return { ...fixture, job: await post(fixture.api, `/jobs/${fixture.job.id}/start`) };
}
