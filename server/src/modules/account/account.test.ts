import { expect, it } from 'vitest';
import { createMember, createShop, createUser, get, post } from '../../../test/factories.ts';
import { clock } from '../../../test/testServer.ts';

const DAY_MS = 86_400_000;

it('refuses the token after sign-out', async () => {
  const { api } = await createUser();

  await post(api, '/auth/logout');

  expect((await api.get('/me')).status).toBe(401);
});

it('expires a token that is unused for more than 60 days', async () => {
  const { api } = await createUser();
  clock.advance(60 * DAY_MS + 1);

  expect((await api.get('/me')).status).toBe(401);
});

it('keeps a token that is used within every 60 days', async () => {
  const { api } = await createUser();
  clock.advance(59 * DAY_MS);
  await get(api, '/me');
  clock.advance(59 * DAY_MS);

  expect((await api.get('/me')).status).toBe(200);
});

it("syncs a new display name to a teammate's phone", async () => {
  const owner = await createShop();
  const detailer = await createMember(owner.shop.id, 'detailer');
  const { cursor } = await get(owner.api, '/sync');

  await detailer.api.patch('/me').send({ displayName: 'Sam Okafor' }).expect(200);

  const page = await get(owner.api, `/sync?cursor=${cursor}`);
  expect(page.changes.members).toMatchObject([{ displayName: 'Sam Okafor' }]);
});
