import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { after, describe, it } from 'node:test';
import { startTestBackend } from '../support/testBackend.ts';
import { runSimulation } from './simulation.ts';

const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seedCount = Number(process.env.SEED_COUNT ?? 3);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

const backend = await startTestBackend();
// The phones use two processes on one database. The third is for set-up and checks, and stays up.
const servers = await Promise.all([
  backend.startAdditionalServer(),
  backend.startAdditionalServer(),
]);
const apiUrls = servers.map((server) => server.url);
after(() => backend.stop());

/** Kills a server while the phones are sending to it, then starts it again. */
async function restartServer(seed) {
  await setTimeout(10);
  await servers[seed % servers.length].restart();
}

describe('three phones under random faults', () => {
  for (const seed of seeds) {
    it(`lose and repeat no write with seed ${seed}`, async (test) => {
      const { writeCount, rejectedCount } = await runSimulation(backend, {
        seed,
        operationCount: 200,
        apiUrls,
        restartServer: () => restartServer(seed),
      });

      test.diagnostic(`${writeCount} writes, ${rejectedCount} in "Not saved"`);
      assert(
        rejectedCount < writeCount / 2,
        'Most writes must be saved for the run to prove anything.',
      );
    });
  }

  it('fail the checks when requests carry no idempotency key', async () => {
    const options = { seed: 1, operationCount: 200, apiUrls, dropsIdempotencyKeys: true };

    await assert.rejects(runSimulation(backend, options), /applied \d+ times, not \d+/);
  });
});
