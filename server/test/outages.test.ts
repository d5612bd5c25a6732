import { afterEach, describe, expect, it, vi } from 'vitest';
import { runAdminStatement } from './databases.ts';
import { createShop, post } from './factories.ts';
import { createApi, dependencies, inbox } from './testServer.ts';

const databaseName = new URL(dependencies.config.DATABASE_URL).pathname.slice(1);

async function stopDatabase() {
  await runAdminStatement(`alter database ${databaseName} allow_connections false`);
  await runAdminStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}'`,
  );
}

async function startDatabase() {
  await runAdminStatement(`alter database ${databaseName} allow_connections true`);
}

afterEach(startDatabase);

describe('a database outage', () => {
  it('fails the health check', async () => {
    await stopDatabase();

    expect((await createApi().get('/health')).body).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
  });

  it('ends without a restart, even when it cut off writes', async () => {
    const { api } = await createShop();
    const writes = Array.from({ length: 30 }, () => api.post('/clients').send({ name: 'During' }));
    await Promise.all([...writes, stopDatabase()]);

    await startDatabase();

    const client = await vi.waitFor(() => post(api, '/clients', { name: 'After' }), 20_000);
    expect(client.name).toBe('After');
  });
});

it('sends email again after the SMTP server has refused some', async () => {
  const requestCode = () => createApi().post('/auth/code').send({ email: 'outage@shop.example' });
  inbox.setRefusing(true);
  await requestCode().expect(502);

  inbox.setRefusing(false);
  await requestCode();

  expect(inbox.getEmails('outage@shop.example')).toHaveLength(1);
});
