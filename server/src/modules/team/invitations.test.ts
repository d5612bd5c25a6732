import { expect, it } from 'vitest';
import { createMember, createShop, createUser, get, post } from '../../../test/factories.ts';
import { createEmail, signIn } from '../../../test/signIn.ts';
import { inbox } from '../../../test/testServer.ts';

async function createInvitation(role = 'detailer') {
  const owner = await createShop();
  const invitee = await createUser();
  const member = await post(owner.api, '/invitations', { email: invitee.user.email, role });
  return { owner, invitee, member, shopId: owner.shop.id };
}

it('shows the invitation to an address that signs in for the first time', async () => {
  const { api } = await createShop();
  const email = createEmail();
  await post(api, '/invitations', { email, role: 'manager' });

  const { memberships } = await signIn(email);

  expect(memberships).toMatchObject([
    { shopName: 'Shine Works', role: 'manager', status: 'invited' },
  ]);
});

it("escapes the shop's name in the email's HTML", async () => {
  const { api } = await createShop({ name: '<b>Wash & Wax</b>' });
  const email = createEmail();

  await post(api, '/invitations', { email, role: 'detailer' });

  const [message] = inbox.getEmails(email);
  expect(message?.html).toContain('Join &lt;b&gt;Wash &amp; Wax&lt;/b&gt;');
  expect(message?.text).toContain('Join <b>Wash & Wax</b>');
});

it("hides the invitee's display name until they join", async () => {
  const { invitee, member } = await createInvitation();

  expect(member.displayName).toBe(invitee.user.email);
});

it('gives access only after the invitee joins', async () => {
  const { invitee, shopId } = await createInvitation();
  expect((await invitee.api.get('/products')).status).toBe(403);

  await post(invitee.api, `/shops/${shopId}/join`);

  expect((await invitee.api.get('/products')).status).toBe(200);
});

it('resends an invitation without adding a second member', async () => {
  const { owner, invitee } = await createInvitation();

  await post(owner.api, '/invitations', { email: invitee.user.email, role: 'detailer' });

  expect(inbox.getEmails(invitee.user.email)).toHaveLength(2);
  expect((await get(owner.api, '/members')).items).toHaveLength(2);
});

it('refuses to join with a revoked invitation', async () => {
  const { owner, invitee, shopId } = await createInvitation();

  await owner.api.delete(`/members/${invitee.user.id}`).expect(204);

  expect((await invitee.api.post(`/shops/${shopId}/join`)).status).toBe(404);
});

it('drops a declined invitation from the account', async () => {
  const { invitee, shopId } = await createInvitation();

  expect((await post(invitee.api, `/shops/${shopId}/leave`)).memberships).toEqual([]);
});

it('refuses to invite an active member', async () => {
  const { api, user } = await createShop();

  const response = await api.post('/invitations').send({ email: user.email, role: 'detailer' });

  expect(response.body.code).toBe('already_member');
});

it('requires a removed member to accept a new invitation', async () => {
  const owner = await createShop();
  const { user, api } = await createMember(owner.shop.id, 'manager');
  await owner.api.delete(`/members/${user.id}`).expect(204);

  await post(owner.api, '/invitations', { email: user.email, role: 'detailer' });

  expect((await get(api, '/me')).memberships).toMatchObject([
    { role: 'detailer', status: 'invited' },
  ]);
});

it('saves no invitation when its email fails', async () => {
  const { api } = await createShop();
  inbox.setRefusing(true);

  await api.post('/invitations').send({ email: createEmail(), role: 'detailer' }).expect(502);

  expect((await get(api, '/members')).items).toHaveLength(1);
});

it.each([
  ['detailer', 201],
  ['manager', 403],
  ['owner', 422],
])('answers a manager who invites a %s with %i', async (role, expectedStatus) => {
  const { api } = await createMember((await createShop()).shop.id, 'manager');

  const response = await api.post('/invitations').send({ email: createEmail(), role });

  expect(response.status).toBe(expectedStatus);
});

it("refuses a manager who would overwrite another manager's invitation", async () => {
  const { invitee, shopId } = await createInvitation('manager');
  const { api } = await createMember(shopId, 'manager');

  const response = await api
    .post('/invitations')
    .send({ email: invitee.user.email, role: 'detailer' });

  expect(response.status).toBe(403);
});
