import { createFakeDevice, type FakeDevice } from '@test/createFakeDevice';
import { createTestDatabase } from '@test/createTestDatabase';
import type { Schemas } from '@/backend/types';
import { createRuntime, type Runtime } from '@/session/runtime';
import type { Mutation } from '@/sync/mutation';
import type { Replica } from '@/sync/replica';
import type { Member } from '../../dev/api/accounts.ts';
import { createFaultyAdapter, type Network } from './faultyNetwork.ts';
import { createKillableDatabase, type KillableDatabase } from './killableDatabase.ts';

/** The app's real runtime on a fake device. It syncs only when told to. */
export interface Phone {
  member: Member;
  device: FakeDevice;
  network: Network;
  clock: { skewMs: number };
  runtime: Runtime;
  getReplica(): Replica;
  getMutations(): Mutation[];
  /** Syncs both lanes once, signing in first if needed. Resolves to whether all of it succeeded. */
  sync(): Promise<boolean>;
  /** Kills the app at the `statementCount`th SQLite statement of a sync, then starts it again. */
  killDuringSync(statementCount: number): Promise<void>;
}

export async function createPhone(member: Member, apiUrl: string, clockSkewMs = 0): Promise<Phone> {
  const account = await member.api.get<Schemas['Account']>('/me');
  const sqlite = createTestDatabase();
  let database: KillableDatabase;
  const device = createFakeDevice({
    openDatabase: async () => (database = createKillableDatabase(sqlite)),
  });
  device.setForeground(false);
  const network: Network = {
    getFault: () => undefined,
    isSessionExpired: false,
    dropsIdempotencyKeys: false,
  };
  const httpAdapter = createFaultyAdapter(network);
  const clock = { skewMs: clockSkewMs };
  const getPhoneTimeMs = (): number => Date.now() + clock.skewMs;
  const startApp = (): Promise<Runtime> =>
    createRuntime({ device, apiUrl, httpAdapter, getPhoneTimeMs });

  const phone: Phone = {
    member,
    device,
    network,
    clock,
    runtime: await startApp(),
    getReplica: () => phone.runtime.sync.store.getState().replica,
    getMutations: () => phone.runtime.sync.store.getState().mutations,
    async sync() {
      const { session, sync } = phone.runtime;
      if (!session.store.getState().token) {
        network.isSessionExpired = false;
        await session.signIn({ ...account, token: member.token });
      }
      const results = await Promise.allSettled([sync.syncRecords(), sync.syncPhotos()]);
      const errors = results.flatMap((result) =>
        result.status === 'rejected' ? [result.reason] : [],
      );
      const defect = errors.find(({ name }) => name !== 'ApiError' && name !== 'ConnectionError');
      if (defect) throw defect;
      return errors.length === 0;
    },
    async killDuringSync(statementCount) {
      database.scheduleKill(statementCount);
      await Promise.race([phone.sync(), database.killed]);
      // If the sync needed fewer statements, the app dies at this one.
      database.scheduleKill(1);
      void database.execAsync('SELECT 1');
      await database.killed;
      phone.runtime.sync.stop();
      phone.runtime = await startApp();
    },
  };
  await phone.sync();
  return phone;
}
