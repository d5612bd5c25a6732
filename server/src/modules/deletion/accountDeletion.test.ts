import { expect, it } from 'vitest';
import { createMember, createShop, get, post } from '../../../test/factories.ts';
import { findTablesContaining } from '../../../test/populatedShop.ts';
import { createEmail, signIn } from '../../../test/signIn.ts';

async function createJoinedMember(displayName: string) {
  const owner = await createShop();
  const email = createEmail();
  await post(owner.api, '/invitations', { email, role: 'manager' });
  const member = await signIn(email);
  await member.api.patch('/me').send({ displayName }).expect(200);
  await post(member.api, `/shops/${owner.shop.id}/join`);
  return { owner, member, email };
}

it("leaves the user's name and address in no table", async () => {
  const { member, email } = await createJoinedMember('Imogen Vale');

  await member.api.delete('/me').expect(204);

  expect(await findTablesContaining('Imogen Vale')).toEqual([]);
  expect(await findTablesContaining(email)).toEqual([]);
});

it("ends the user's sessions", async () => {
  const { member } = await createJoinedMember('Sam Okafor');

  await member.api.delete('/me').expect(204);

  expect((await member.api.get('/me')).status).toBe(401);
});

it("keeps the user in the shop's history as an anonymous author", async () => {
  const { owner, member } = await createJoinedMember('Sam Okafor');
  await post(member.api, '/sops', { title: 'Wash', steps: [] });
  const { cursor } = await get(owner.api, '/sync');

  await member.api.delete('/me').expect(204);

  expect((await get(owner.api, `/sync?cursor=${cursor}`)).changes.members).toMatchObject([
    { id: member.user.id, displayName: null, email: null },
  ]);
  expect((await get(owner.api, '/activity')).items).toContainEqual(
    expect.objectContaining({ type: 'sop.created', userId: member.user.id }),
  );
});

it('refuses the owner of an open shop', async () => {
  const { api } = await createShop();

  expect((await api.delete('/me')).body.code).toBe('user_owns_shop');
});

it("purges an owner's closed shop with their account", async () => {
  const { api, shop } = await createShop();
  const manager = await createMember(shop.id, 'manager');
  await post(manager.api, `/shops/${shop.id}/deletion`);

  await api.delete('/me').expect(204);

  expect(await findTablesContaining(shop.id)).toEqual([]);
});
