import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { after, describe, it } from 'node:test';
import { createMember, createOwner } from '../support/accounts.ts';
import { createClientWithVehicle } from '../support/records.ts';
import { startTestBackend } from '../support/testBackend.ts';
import { createPhone } from './phone.ts';

const HOUR_MS = 3_600_000;
/** Longer than the error of a phone's corrected clock. */
const EDIT_INTERVAL_MS = 1000;

const backend = await startTestBackend();
after(() => backend.stop());

/** Two phones edit one client while offline: `early` first, then `late`. */
async function editOnTwoPhones({ earlyChanges, lateChanges, earlySkewMs = 0, lateSkewMs = 0 }) {
  const owner = await createOwner(backend);
  const { client } = await createClientWithVehicle(owner.api);
  const early = await createPhone(owner, backend.url, earlySkewMs);
  const late = await createPhone(
    await createMember(backend, owner, 'manager'),
    backend.url,
    lateSkewMs,
  );
  await early.runtime.sync.mutate('updateClient', { id: client.id, changes: earlyChanges });
  await setTimeout(EDIT_INTERVAL_MS);
  await late.runtime.sync.mutate('updateClient', { id: client.id, changes: lateChanges });
  return { early, late, getClient: () => owner.api.get(`/clients/${client.id}`) };
}

const sameField = { earlyChanges: { name: 'Early' }, lateChanges: { name: 'Late' } };

describe('edits on two phones', { concurrency: true }, () => {
  it('keep the later edit when its phone reconnects last', async () => {
    const { early, late, getClient } = await editOnTwoPhones(sameField);

    await early.sync();
    await late.sync();

    assert.equal((await getClient()).name, 'Late');
  });

  it('keep the later edit when its phone reconnects first', async () => {
    const { early, late, getClient } = await editOnTwoPhones(sameField);

    await late.sync();
    await early.sync();

    assert.equal((await getClient()).name, 'Late');
  });

  it('keep the later edit when the other phone is an hour ahead', async () => {
    const { early, late, getClient } = await editOnTwoPhones({
      ...sameField,
      earlySkewMs: HOUR_MS,
    });

    await late.sync();
    await early.sync();

    assert.equal((await getClient()).name, 'Late');
  });

  it('keep the later edit when its phone is an hour behind', async () => {
    const { early, late, getClient } = await editOnTwoPhones({
      ...sameField,
      lateSkewMs: -HOUR_MS,
    });

    await early.sync();
    await late.sync();

    assert.equal((await getClient()).name, 'Late');
  });

  it('both survive when they are to different fields', async () => {
    const { early, late, getClient } = await editOnTwoPhones({
      earlyChanges: { phone: '555 0100' },
      lateChanges: { preferences: 'No scent' },
    });

    await late.sync();
    await early.sync();

    const { phone, preferences } = await getClient();
    assert.deepEqual({ phone, preferences }, { phone: '555 0100', preferences: 'No scent' });
  });
});
