import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations } from 'graphile-worker';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createPool(databaseUrl: string): pg.Pool {
  return new pg.Pool({
    connectionString: databaseUrl,
    max: 10,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    await migrate(drizzle({ client: pool }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl });
  } finally {
    await pool.end();
  }
}
