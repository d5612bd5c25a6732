import type { Database } from './database';

/** Append only: a migration's position is the `user_version` that it upgrades from. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     closed_at TEXT,
     client_id TEXT,
     status TEXT,
     data TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE INDEX records_by_closed_at ON records (collection, closed_at);
   CREATE INDEX records_by_client ON records (collection, client_id, closed_at);

   CREATE TABLE mutations (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     data TEXT NOT NULL
   );

   CREATE TABLE stored_values (
     key TEXT PRIMARY KEY,
     scope TEXT NOT NULL,
     data TEXT NOT NULL
   );`,

  // These let the history lists filter and count without reading any record's JSON.
  `DROP INDEX records_by_closed_at;
   CREATE INDEX records_by_closed_at ON records (collection, closed_at, status);
   CREATE INDEX closed_estimate_summaries ON records (
     collection, closed_at, id, status, client_id, data ->> '$.archivedAt',
     data ->> '$.vehicleId', data ->> '$.number', data ->> '$.createdAt'
   ) WHERE collection = 'estimates' AND closed_at IS NOT NULL;`,
];

/** Applies the missing migrations, each in its own transaction. */
export async function migrateDatabase(database: Database, migrations: string[]): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than this app's ${migrations.length}.`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
