import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { Role } from '@domain/permissions';
import type { SyncPage } from '@/backend/types';
import { createRuntime } from '@/session/runtime';
import type { RecordChanges } from '@/sync/replica';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { buildMember, buildShop, SHOP_ID, USER_ID } from './records';

export interface FakeReply {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Answers a request in place of the API. Returning nothing is a lost connection. */
export type FakeApi = (
  request: InternalAxiosRequestConfig,
) => FakeReply | undefined | Promise<FakeReply | undefined>;

export interface TestRuntimeOptions {
  role?: Role;
  /** The shop's records. A shop and the user's membership are added unless given. */
  records?: RecordChanges;
  device?: FakeDevice;
  /** Answers every request after the first pull. By default pulls are empty and writes get no reply. */
  fakeApi?: FakeApi;
  getPhoneTimeMs?: () => number;
}

export function buildSyncPage(fields: Partial<SyncPage> = {}): SyncPage {
  return {
    cursor: 'first',
    hasMore: false,
    isReset: false,
    totalCount: null,
    role: 'owner',
    tombstones: [],
    changes: {},
    ...fields,
  };
}

export function buildProblemReply(status: number, code: string): FakeReply {
  return { status, data: { status, code } };
}

export function createFakeAdapter(fakeApi: FakeApi): AxiosAdapter {
  return async (config) => {
    const reply = await fakeApi(config);
    if (!reply) throw new Error('The fake API did not reply.');
    const headers = reply.headers ?? { 'x-server-time': new Date().toISOString() };
    return { config, headers, status: reply.status ?? 200, statusText: '', data: reply.data };
  };
}

/** Returns a signed-in runtime that has pulled `records`. It syncs again only when a test says so. */
export async function createTestRuntime(options: TestRuntimeOptions = {}) {
  const { role = 'owner', records, device = createFakeDevice(), getPhoneTimeMs } = options;
  const changes = {
    shops: [buildShop()],
    members: [buildMember({ id: USER_ID, role, displayName: 'Test User' })],
    ...records,
  };
  const fakeApi: FakeApi =
    options.fakeApi ??
    (({ url }) => (url === '/sync' ? { data: buildSyncPage({ role }) } : undefined));
  const httpAdapter = createFakeAdapter((request) =>
    request.url === '/sync' && !request.params.cursor
      ? { data: buildSyncPage({ role, changes, isReset: true, totalCount: 0 }) }
      : fakeApi(request),
  );
  const runtimeOptions = {
    device,
    apiUrl: 'https://api.glossbay.example',
    httpAdapter,
    getPhoneTimeMs,
  };

  const runtime = await createRuntime(runtimeOptions);
  device.setForeground(false);
  await runtime.session.signIn({
    token: 'test-token',
    user: {
      id: USER_ID,
      email: 'user@shop.example',
      displayName: 'Test User',
      hasPassword: false,
      isClubMember: false,
      createdAt: '2026-06-01T12:00:00.000Z',
    },
    memberships: [{ shopId: SHOP_ID, shopName: 'Shine Works', role, status: 'active' }],
    closedShops: [],
  });
  runtime.sync.stop();
  device.setForeground(true);
  await runtime.sync.syncRecords();

  return {
    ...runtime,
    device,
    /** Opens the same phone's storage in a new runtime, as after the app was killed. */
    restart: () => createRuntime(runtimeOptions),
  };
}
