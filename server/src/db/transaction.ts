import type { PoolClient } from 'pg';
import type { Dependencies } from '../context.ts';
import { createDatabase, type Database } from './client.ts';

interface Transaction {
  client: PoolClient;
  /** The results that nothing has waited for yet, in the order of their statements. */
  pendingResults: Promise<unknown>[];
}

const BEGIN_STATEMENTS = {
  write: 'begin',
  snapshot: 'begin isolation level repeatable read, read only',
};

// A prepared statement belongs to one `Database`, so each connection keeps its own.
const databasesByClient = new WeakMap<PoolClient, Database>();
const transactionsByDatabase = new WeakMap<Database, Transaction>();

function pipelineStatement(transaction: Transaction, execute: () => Promise<unknown>): void {
  const { stream } = transaction.client.connection;
  // The statements of one tick share a socket write, which costs more than any of them.
  stream.cork();
  process.nextTick(() => stream.uncork());
  const result = execute();
  // Not an unhandled rejection: `runTransaction` awaits the result later.
  result.catch(() => undefined);
  transaction.pendingResults.push(result);
}

/**
 * Runs a statement whose result the caller does not need yet. A transaction does not wait for it:
 * later statements see its changes, and if it fails, `runTransaction` rolls back and throws its error.
 */
export async function sendStatement(db: Database, execute: () => Promise<unknown>): Promise<void> {
  const transaction = transactionsByDatabase.get(db);
  if (transaction) pipelineStatement(transaction, execute);
  else await execute();
}

/** Runs `task` in a transaction. Inside another transaction, it joins that one. */
export async function runTransaction<Result>(
  { pool, db }: Pick<Dependencies, 'pool' | 'db'>,
  task: (db: Database) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'write',
): Promise<Result> {
  if (transactionsByDatabase.has(db)) return task(db);

  const client = await pool.connect();
  const clientDatabase = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, clientDatabase);
  const transaction: Transaction = { client, pendingResults: [] };
  transactionsByDatabase.set(clientDatabase, transaction);
  try {
    pipelineStatement(transaction, () => client.query(BEGIN_STATEMENTS[mode]));
    const result = await task(clientDatabase);
    // After a failed statement, PostgreSQL runs this as a rollback.
    pipelineStatement(transaction, () => client.query('commit'));
    await Promise.all(transaction.pendingResults);
    return result;
  } catch (error) {
    await client.query('rollback');
    // The first statement that failed is the cause of any later error.
    await Promise.all(transaction.pendingResults);
    throw error;
  } finally {
    client.release();
  }
}
