import { expect, it } from 'vitest';
import { createShop, get, post } from '../../../test/factories.ts';
import { createEmail, signIn } from '../../../test/signIn.ts';
import { clock, dependencies } from '../../../test/testServer.ts';
import { purgeDueShops } from '../../tasks/purgeDueShops.ts';
import { importClubMembers } from './club.ts';

function importCsv(csv: string) {
  return importClubMembers(dependencies.db, Buffer.from(csv));
}

async function createClubEmail(domain = 'shine-works.example') {
  const email = createEmail(domain);
  await importCsv(`email\n${email}\n`);
  return email;
}

it('makes a club member the owner of a shop named from the email domain', async () => {
  const { user, memberships } = await signIn(await createClubEmail());

  expect(user.isClubMember).toBe(true);
  expect(memberships).toMatchObject([{ shopName: 'Shine Works', role: 'owner', status: 'active' }]);
});

it('leaves the subdomain and the public suffix out of the shop name', async () => {
  const { memberships } = await signIn(await createClubEmail('mail.shine-works.co.uk'));

  expect(memberships[0].shopName).toBe('Shine Works');
});

it("takes the new shop's settings from the phone's region", async () => {
  const region = { timeZone: 'Europe/Berlin', currency: 'EUR', unitSystem: 'ml' };
  const { api } = await signIn(await createClubEmail(), { region });

  const page = await get(api, '/sync');
  expect(page.changes.shops).toMatchObject([{ ...region, needsNameReview: true }]);
});

it('replaces only the unknown values of a region with defaults', async () => {
  const region = { timeZone: 'Mars/Olympus', currency: 'EUR', unitSystem: 'ml' };
  const { api } = await signIn(await createClubEmail(), { region });

  const page = await get(api, '/sync');
  expect(page.changes.shops).toMatchObject([
    { timeZone: 'UTC', currency: 'EUR', unitSystem: 'ml' },
  ]);
});

it('gives no new shop to a club member whose first one was purged', async () => {
  const email = await createClubEmail();
  const { api, memberships } = await signIn(email);
  await post(api, `/shops/${memberships[0].shopId}/deletion`);
  clock.advance(7 * 86_400_000);
  await purgeDueShops(dependencies);

  expect((await signIn(email)).memberships).toEqual([]);
});

it('ends the name review when the owner saves a name', async () => {
  const { api, memberships } = await signIn(await createClubEmail());

  const response = await api.patch(`/shops/${memberships[0].shopId}`).send({ name: 'Shine Works' });

  expect(response.body.needsNameReview).toBe(false);
});

it('creates no second shop at the second sign-in', async () => {
  const email = await createClubEmail();
  await signIn(email);

  expect((await signIn(email)).memberships).toHaveLength(1);
});

it('gives two club members at one domain separate shops', async () => {
  const first = await signIn(await createClubEmail());
  const second = await signIn(await createClubEmail());

  expect(second.memberships[0].shopId).not.toBe(first.memberships[0].shopId);
});

it('offers an invited club member the invitation instead of a new shop', async () => {
  const email = await createClubEmail();
  const { api } = await createShop({ name: 'Harbor Detail' });
  await post(api, '/invitations', { email, role: 'detailer' });

  const { memberships } = await signIn(email);

  expect(memberships).toMatchObject([{ shopName: 'Harbor Detail', status: 'invited' }]);
});

it('imports each address once, whatever its case', async () => {
  const result = await importCsv('Name, Email\nA,Pat@club.example\nB,pat@club.example\n');

  expect(result).toEqual({ addedCount: 1, rowCount: 2 });
});

it('imports nothing from a file with an invalid address, and names its row', async () => {
  await expect(importCsv('email\nlee@club.example\nnot-an-address\n')).rejects.toThrow('Row 3');

  expect((await signIn('lee@club.example')).user.isClubMember).toBe(false);
});
