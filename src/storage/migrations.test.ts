import { createTestRuntime } from '@test/createTestRuntime';
import { buildProduct } from '@test/records';
import { migrateDatabase, MIGRATIONS } from './migrations';

function selectMutations(storage) {
  return storage.query("SELECT data ->> 'type' AS type, data ->> 'state' AS state FROM mutations");
}

async function createPhoneWithQueuedWrite() {
  const product = buildProduct();
  const runtime = await createTestRuntime({ records: { products: [product] } });
  await runtime.sync.mutate('deleteProduct', { id: product.id });
  return { ...runtime, database: await runtime.device.openDatabase() };
}

it('keeps the queue through an upgrade', async () => {
  const { database, storage } = await createPhoneWithQueuedWrite();

  await migrateDatabase(database, [...MIGRATIONS, 'ALTER TABLE mutations ADD COLUMN note TEXT']);

  expect(await selectMutations(storage)).toMatchObject([
    { type: 'deleteProduct', state: 'pending' },
  ]);
});

it('rolls a failing migration back whole', async () => {
  const { database, storage } = await createPhoneWithQueuedWrite();

  await Promise.allSettled([
    migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM mutations; NOT SQL']),
  ]);

  expect(await selectMutations(storage)).toHaveLength(1);
});

it('refuses a database from a newer release', async () => {
  const { database } = await createPhoneWithQueuedWrite();

  await expect(migrateDatabase(database, [])).rejects.toThrow(/is newer than this app's 0/);
});
