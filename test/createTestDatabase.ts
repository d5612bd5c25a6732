import Sqlite from 'better-sqlite3';
import type { Database, SqlValue } from '@/storage/database';

export interface TestDatabase extends Database {
  close(): void;
}

/** Opens SQLite in memory, or on `filePath` for a test that reopens the database. */
export function createTestDatabase(filePath = ':memory:'): TestDatabase {
  const sqlite = new Sqlite(filePath);
  return {
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, params) {
      return sqlite.prepare(sql).run(params);
    },
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      // The native array is from outside Jest's realm, where prototype checks would reject it.
      return [...sqlite.prepare<[SqlValue[]], Row>(sql).all(params)];
    },
    // As in expo-sqlite, a transaction is not exclusive, and starting a second one inside it throws.
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    close() {
      sqlite.close();
    },
  };
}
