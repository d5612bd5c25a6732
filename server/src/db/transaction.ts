import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { PoolClient } from 'pg';
import type { Dependencies } from '../context.ts';
import { createDatabase, type Database } from './client.ts';

// A prepared statement belongs to one `Database`, so each connection keeps its own.
const databasesByClient = new WeakMap<PoolClient, Database>();
const transactionDatabases = new WeakSet<Database>();

/** Runs `task` in a transaction. Inside another transaction, it joins that one. */
export async function runTransaction<Result>(
  { pool, db }: Pick<Dependencies, 'pool' | 'db'>,
  task: (db: Database) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  if (transactionDatabases.has(db)) return task(db);

  const client = await pool.connect();
  const clientDatabase = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, clientDatabase);
  transactionDatabases.add(clientDatabase);
  try {
    return await clientDatabase.transaction(() => task(clientDatabase), config);
  } finally {
    client.release();
  }
}
