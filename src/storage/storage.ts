import { Mutex } from 'async-mutex';
import type { Database, SqlValue } from './database';
import { migrateDatabase, MIGRATIONS } from './migrations';

export interface Statement {
  sql: string;
  params: SqlValue[];
}

export interface Storage {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  write(statements: Statement[]): Promise<void>;
}

export async function openStorage(database: Database): Promise<Storage> {
  await migrateDatabase(database, MIGRATIONS);
  // An expo-sqlite transaction is not exclusive: any other statement would run inside it.
  const mutex = new Mutex();
  return {
    query: (sql, params = []) => mutex.runExclusive(() => database.getAllAsync(sql, params)),
    write: (statements) =>
      mutex.runExclusive(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, params } of statements) await database.runAsync(sql, params);
        }),
      ),
  };
}
