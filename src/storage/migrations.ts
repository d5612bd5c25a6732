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
   CREATE INDEX records_by_closed_at ON records (collection, closed_at, status);
   CREATE INDEX records_by_client ON records (collection, client_id, closed_at);
   -- Lets the estimate list page, search and count without reading any record's JSON.
   CREATE INDEX closed_estimates ON records (
     collection, data ->> '$.archivedAt', data ->> '$.createdAt', closed_at, id, status,
     data ->> '$.vehicleId', data ->> '$.number'
   ) WHERE collection = 'estimates' AND closed_at IS NOT NULL;

   CREATE TABLE mutations (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     data TEXT NOT NULL
   );

   CREATE TABLE stored_values (
     key TEXT PRIMARY KEY,
     scope TEXT NOT NULL,
     data TEXT NOT NULL
   );

   -- A cache of each completed job's amounts, which completedJobIndex.ts fills.
   CREATE TABLE completed_jobs (
     revision INTEGER PRIMARY KEY AUTOINCREMENT,
     job_id TEXT NOT NULL UNIQUE,
     settings TEXT,
     completed_at TEXT,
     completed_date TEXT,
     client_id TEXT,
     vehicle_id TEXT,
     revenue TEXT,
     amount_owed TEXT,
     service_ids TEXT,
     invoice_numbers TEXT
   );
   CREATE INDEX completed_jobs_by_settings ON completed_jobs (settings);
   CREATE INDEX completed_jobs_by_date ON completed_jobs (completed_date, job_id, revenue);
   CREATE INDEX unpaid_jobs ON completed_jobs (completed_at, amount_owed, job_id)
     WHERE amount_owed <> '0';
   CREATE INDEX invoiced_jobs ON completed_jobs (invoice_numbers ->> '$[#-1]')
     WHERE invoice_numbers <> '[]';
   CREATE TRIGGER index_completed_job AFTER INSERT ON records
   WHEN new.collection = 'jobs' AND new.status = 'completed'
   BEGIN INSERT OR REPLACE INTO completed_jobs (job_id) VALUES (new.id); END;
   CREATE TRIGGER unindex_completed_job AFTER DELETE ON records
   WHEN old.collection = 'jobs'
   BEGIN DELETE FROM completed_jobs WHERE job_id = old.id; END;`,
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
