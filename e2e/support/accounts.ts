import { randomBytes } from 'node:crypto';
import { createShop, joinShop, signIn } from '../../dev/api/accounts.ts';
import type { Account, Backend, Member } from '../../dev/api/accounts.ts';
import type { Schemas } from '../../dev/api/apiClient.ts';

export { readSignInCode, signIn } from '../../dev/api/accounts.ts';

export function createEmailAddress(domain = 'shine-works.example'): string {
  return `user-${randomBytes(4).toString('hex')}@${domain}`;
}

/** Signs in a new address, which has no shop. */
export function createUser(backend: Backend, displayName?: string): Promise<Account> {
  return signIn(backend, { email: createEmailAddress(), displayName });
}

/** Signs in a new address, named Olivia Owner, and creates its empty shop. */
export async function createOwner(
  backend: Backend,
  shopFields: Partial<Schemas['NewShop']> = {},
): Promise<Member> {
  return createShop(await createUser(backend, 'Olivia Owner'), {
    name: 'Shine Works',
    currency: 'USD',
    unitSystem: 'oz',
    timeZone: 'America/Chicago',
    ...shopFields,
  });
}

const displayNameByRole = { manager: 'Morgan Manager', detailer: 'Devon Detailer' };

/** Signs in a new address, named Morgan Manager or Devon Detailer, and adds it to the shop. */
export async function createMember(
  backend: Backend,
  owner: Member,
  role: 'manager' | 'detailer',
): Promise<Member> {
  return joinShop(await createUser(backend, displayNameByRole[role]), owner, role);
}
