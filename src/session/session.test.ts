import { buildProblemReply, buildSyncPage, createTestRuntime } from '@test/createTestRuntime';
import type { FakeReply } from '@test/createTestRuntime';
import { buildProduct, SHOP_ID, USER_ID } from '@test/records';
import type { Schemas } from '@/backend/types';

const OTHER_SHOP_ID = '00000000-0000-4000-8000-0000000000aa';
const OTHER_USER_ID = '00000000-0000-4000-8000-0000000000bb';

function buildAccount(shopIds: string[], userId = USER_ID): Schemas['Account'] {
  return {
    user: {
      id: userId,
      email: 'user@shop.example',
      displayName: 'Test User',
      hasPassword: false,
      isClubMember: false,
      createdAt: '2026-06-01T12:00:00.000Z',
    },
    memberships: shopIds.map((shopId) => ({
      shopId,
      shopName: 'Shine Works',
      role: 'owner',
      status: 'active',
    })),
    closedShops: [],
  };
}

/** Returns a phone with one product, whose `GET /me` gets `accountReply`. It does not sync. */
async function createPhone(accountReply: FakeReply) {
  const product = buildProduct();
  const runtime = await createTestRuntime({
    records: { products: [product] },
    fakeApi: ({ url }) => {
      if (url === '/me') return accountReply;
      return url === '/sync' ? { data: buildSyncPage() } : undefined;
    },
  });
  runtime.device.setForeground(false);
  return {
    ...runtime,
    queueChange: () => runtime.sync.mutate('updateShop', { id: SHOP_ID, changes: { name: 'New' } }),
    getSession: runtime.session.store.getState,
    getQueueLength: () => runtime.sync.store.getState().mutations.length,
    getProductCount: () => runtime.sync.store.getState().replica.products.size,
  };
}

async function createExpiredPhone() {
  const phone = await createPhone(buildProblemReply(401, 'unauthenticated'));
  await phone.queueChange();
  await expect(phone.session.refreshAccount()).rejects.toThrow('401');
  return phone;
}

it('drops the token and keeps the queue when the session expires', async () => {
  const phone = await createExpiredPhone();

  expect(await phone.device.tokenStorage.getToken()).toBe(null);
  expect(phone.getQueueLength()).toBe(1);
});

it('keeps the queue when the same user signs in again', async () => {
  const phone = await createExpiredPhone();

  await phone.session.signIn({ token: 'new-token', ...buildAccount([SHOP_ID]) });

  expect(phone.getQueueLength()).toBe(1);
});

it("clears the previous user's data when a teammate signs in", async () => {
  const phone = await createExpiredPhone();

  await phone.session.signIn({ token: 'new-token', ...buildAccount([SHOP_ID], OTHER_USER_ID) });

  expect([phone.getQueueLength(), phone.getProductCount()]).toEqual([0, 0]);
});

it('clears the shop and reports the unsent work after a removal', async () => {
  const phone = await createPhone({ data: buildAccount([]) });
  await phone.queueChange();

  await phone.session.refreshAccount();

  expect(phone.getProductCount()).toBe(0);
  expect(phone.getSession().notice).toEqual({
    kind: 'accessEnded',
    shopName: 'Shine Works',
    unsentCount: 1,
  });
});

it('reopens a lost shop with its unsent work when access comes back', async () => {
  const accountReply = { data: buildAccount([]) };
  const phone = await createPhone(accountReply);
  await phone.queueChange();
  await phone.session.refreshAccount();

  accountReply.data = buildAccount([SHOP_ID]);
  await phone.session.refreshAccount();

  expect([phone.getSession().shopId, phone.getQueueLength()]).toEqual([SHOP_ID, 1]);
});

it("takes no lost shop's unsent work into another shop", async () => {
  const phone = await createPhone({ data: buildAccount([OTHER_SHOP_ID]) });
  await phone.queueChange();
  await phone.session.refreshAccount();

  await phone.session.openShop(OTHER_SHOP_ID);

  expect([phone.getSession().shopId, phone.getQueueLength()]).toEqual([OTHER_SHOP_ID, 0]);
});

it('opens no other shop by itself after a removal', async () => {
  const phone = await createPhone({ data: buildAccount([OTHER_SHOP_ID]) });

  await phone.session.refreshAccount();
  await phone.session.refreshAccount();

  expect(phone.getSession().shopId).toBe(null);
});

it("removes the first shop's records when it opens another", async () => {
  const phone = await createPhone({ data: buildAccount([SHOP_ID, OTHER_SHOP_ID]) });

  await phone.session.openShop(OTHER_SHOP_ID);

  expect([phone.getSession().shopId, phone.getProductCount()]).toEqual([OTHER_SHOP_ID, 0]);
});

it('refuses to open another shop while a change is unsent', async () => {
  const phone = await createPhone({ data: buildAccount([SHOP_ID, OTHER_SHOP_ID]) });
  await phone.queueChange();

  expect(await phone.session.openShop(OTHER_SHOP_ID)).toBe(false);
  expect([phone.getSession().shopId, phone.getQueueLength()]).toEqual([SHOP_ID, 1]);
});

it('leaves no token, record or queued change in storage after sign-out', async () => {
  const phone = await createPhone({ data: buildAccount([SHOP_ID]) });
  await phone.queueChange();

  await phone.session.signOut();

  const { session, sync, storage } = await phone.restart();
  expect(session.store.getState()).toMatchObject({ token: null, account: null });
  expect(sync.store.getState().mutations).toEqual([]);
  expect(await storage.query('SELECT id FROM records')).toEqual([]);
});

it("removes the user's id from crash reports at sign-out", async () => {
  const phone = await createPhone({ data: buildAccount([SHOP_ID]) });
  const setUserId = jest.spyOn(phone.device.crashReports, 'setUserId');

  await phone.session.signOut();

  expect(setUserId).toHaveBeenLastCalledWith(null);
});
