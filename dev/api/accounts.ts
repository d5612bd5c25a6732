import type { ApiClient, Schemas } from './apiClient.ts';

/** A running server and the inbox that receives its email. */
export interface Backend {
  databaseUrl: string;
  /** Returns a client that sends no token. */
  createApi(): ApiClient;
  getLatestEmailText(address: string): Promise<string | undefined>;
  importClubMember(email: string): Promise<void>;
}

export interface Account {
  email: string;
  userId: string;
  token: string;
  api: ApiClient;
}

export interface Member extends Account {
  shop: Schemas['Shop'];
}

export interface Profile {
  email: string;
  displayName?: string;
}

/** Returns the code in the latest email to `email`. */
export async function readSignInCode(backend: Backend, email: string): Promise<string> {
  const code = (await backend.getLatestEmailText(email))?.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The latest email to ${email} is missing or has no 6-digit code.`);
  return code;
}

/** Requests a code, reads it in the inbox and verifies it, as the app does. */
export async function signIn(backend: Backend, { email, displayName }: Profile): Promise<Account> {
  const publicApi = backend.createApi();
  await publicApi.post('/auth/code', { email });
  const { token, user } = await publicApi.post<{ token: string; user: { id: string } }>(
    '/auth/verify',
    { email, code: await readSignInCode(backend, email) },
  );
  const api = publicApi.withHeaders({ Authorization: `Bearer ${token}` });
  if (displayName) await api.patch('/me', { displayName });
  return { email, userId: user.id, token, api };
}

export async function createShop(account: Account, input: Schemas['NewShop']): Promise<Member> {
  return { ...account, shop: await account.api.post('/shops', input) };
}

/** Invites `account` to the shop of `inviter`, and accepts the invitation. */
export async function joinShop(
  account: Account,
  inviter: Member,
  role: 'manager' | 'detailer',
): Promise<Member> {
  await inviter.api.post('/invitations', { email: account.email, role });
  await account.api.post(`/shops/${inviter.shop.id}/join`);
  return { ...account, shop: inviter.shop };
}
