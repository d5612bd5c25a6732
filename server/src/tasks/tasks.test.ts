import { expect, it, vi } from 'vitest';
import { createShop, createUser, post } from '../../test/factories.ts';
import { findTablesContaining } from '../../test/populatedShop.ts';
import { createEmail, requestCode } from '../../test/signIn.ts';
import { clock, dependencies } from '../../test/testServer.ts';
import { signInCodes } from '../modules/auth/tables.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';
import { startTaskRunner } from './startTaskRunner.ts';

const DAY_MS = 86_400_000;

it('deletes only the sessions that were idle for more than 60 days', async () => {
  const idle = await createUser();
  clock.advance(DAY_MS);
  const recent = await createUser();
  clock.advance(60 * DAY_MS);

  await deleteExpiredRows(dependencies);

  expect(await findTablesContaining(idle.user.id)).toEqual(['users']);
  expect(await findTablesContaining(recent.user.id)).toEqual(['sessions', 'users']);
});

it("keeps an expired code's row only while its failures count", async () => {
  await requestCode(createEmail());

  clock.advance(DAY_MS);
  await deleteExpiredRows(dependencies);
  expect(await dependencies.db.$count(signInCodes)).toBe(1);

  clock.advance(DAY_MS);
  await deleteExpiredRows(dependencies);
  expect(await dependencies.db.$count(signInCodes)).toBe(0);
});

it('deletes an address that never signed in once its invitation is revoked', async () => {
  const { api } = await createShop();
  const invited = await post(api, '/invitations', { email: createEmail(), role: 'detailer' });
  const revoked = await post(api, '/invitations', { email: createEmail(), role: 'detailer' });
  await api.delete(`/members/${revoked.id}`).expect(204);
  clock.advance(DAY_MS);

  await deleteExpiredRows(dependencies);

  expect(await findTablesContaining(invited.email)).toContain('users');
  expect(await findTablesContaining(revoked.email)).not.toContain('users');
});

it('deletes an import preview after a day', async () => {
  const { api } = await createShop();
  await api.post('/clients/import').type('text/csv').send('name\nPreviewed Client\n').expect(200);

  clock.advance(DAY_MS);
  await deleteExpiredRows(dependencies);
  expect(await findTablesContaining('Previewed Client')).toEqual(['import_previews']);

  clock.advance(1);
  await deleteExpiredRows(dependencies);
  expect(await findTablesContaining('Previewed Client')).toEqual([]);
});

it('runs a queued purge once with two task runners', async () => {
  const { api, shop } = await createShop();
  await post(api, `/shops/${shop.id}/deletion`);
  clock.advance(7 * DAY_MS);
  const runners = [await startTaskRunner(dependencies), await startTaskRunner(dependencies)];
  const completedJobIds: string[] = [];
  for (const { events } of runners) {
    events.on('job:complete', ({ job }) => completedJobIds.push(job.id));
  }

  const job = await runners[0]?.addJob('purgeDueShops');
  await vi.waitFor(() => expect(completedJobIds).toContain(job?.id), 20_000);
  await Promise.all(runners.map((runner) => runner.stop()));

  expect(completedJobIds.filter((id) => id === job?.id)).toHaveLength(1);
  expect(await findTablesContaining(shop.id)).toEqual([]);
});
