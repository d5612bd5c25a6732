import { expect, it } from 'vitest';
import {
  createMember,
  createScheduledJob,
  createShop,
  get,
  post,
} from '../../../test/factories.ts';
import { createEmail } from '../../../test/signIn.ts';

async function createTeam() {
  const owner = await createShop();
  const manager = await createMember(owner.shop.id, 'manager');
  const detailer = await createMember(owner.shop.id, 'detailer');
  return { owner, manager, detailer, shopId: owner.shop.id };
}

it('applies a role change to the next request', async () => {
  const { owner, manager } = await createTeam();

  await owner.api.patch(`/members/${manager.user.id}`).send({ role: 'detailer' }).expect(200);

  expect((await manager.api.get('/clients')).status).toBe(403);
});

it('resets the sync of a member whose role changed', async () => {
  const { owner, manager } = await createTeam();
  const { cursor } = await get(manager.api, '/sync');

  await owner.api.patch(`/members/${manager.user.id}`).send({ role: 'detailer' }).expect(200);

  const page = await get(manager.api, `/sync?cursor=${cursor}`);
  expect(page).toMatchObject({ isReset: true, role: 'detailer' });
});

it('refuses the next request of a removed member', async () => {
  const { manager, detailer } = await createTeam();

  await manager.api.delete(`/members/${detailer.user.id}`).expect(204);

  expect((await detailer.api.get('/sync')).body.code).toBe('membership_required');
});

it("unassigns a removed member's open jobs", async () => {
  const { api, shop, job } = await createScheduledJob();
  const { user } = await createMember(shop.id, 'detailer');
  await api.patch(`/jobs/${job.id}`).send({ assigneeId: user.id }).expect(200);

  await api.delete(`/members/${user.id}`).expect(204);

  expect((await get(api, `/jobs/${job.id}`)).assigneeId).toBe(null);
});

it.each(['owner', 'manager'] as const)('refuses a manager who removes the %s', async (role) => {
  const team = await createTeam();
  const { api } = await createMember(team.shopId, 'manager');

  expect((await api.delete(`/members/${team[role].user.id}`)).status).toBe(403);
});

it("refuses a change to the owner's role", async () => {
  const { api, user } = await createShop();

  const response = await api.patch(`/members/${user.id}`).send({ role: 'manager' });

  expect(response.body.code).toBe('user_owns_shop');
});

it('refuses an owner who leaves', async () => {
  const { api, shop } = await createShop();

  expect((await api.post(`/shops/${shop.id}/leave`)).body.code).toBe('user_owns_shop');
});

it('makes the previous owner a manager after a hand-over', async () => {
  const { owner, detailer, shopId } = await createTeam();

  await post(owner.api, `/shops/${shopId}/hand-over`, { userId: detailer.user.id });

  expect((await get(owner.api, '/me')).memberships[0].role).toBe('manager');
  expect(await get(detailer.api, '/sync')).toMatchObject({
    role: 'owner',
    changes: { shops: [{ ownerId: detailer.user.id }] },
  });
});

it('leaves one owner after two parallel hand-overs', async () => {
  const { owner, manager, detailer, shopId } = await createTeam();

  await Promise.all(
    [manager, detailer].map(({ user }) =>
      owner.api.post(`/shops/${shopId}/hand-over`).send({ userId: user.id }),
    ),
  );

  const { items } = await get(owner.api, '/members');
  expect(items.filter((member: { role: string }) => member.role === 'owner')).toHaveLength(1);
});

it('refuses a hand-over to someone who has not joined', async () => {
  const { api, shop } = await createShop();
  const invitee = await post(api, '/invitations', { email: createEmail(), role: 'manager' });

  const response = await api.post(`/shops/${shop.id}/hand-over`).send({ userId: invitee.id });

  expect(response.body.code).toBe('member_not_active');
});
