import { sql } from 'drizzle-orm';
import { readFile } from 'node:fs/promises';
import { getDatabaseUrl } from './config.ts';
import { createDatabase, createPool, type Database } from './db/client.ts';
import { loadEnvFile } from './loadEnvFile.ts';
import { importClubMembers } from './modules/auth/club.ts';
import { shops } from './modules/shops/tables.ts';

const USAGE = `Usage: npm run cli -- COMMAND

  import-club-members FILE  Add the addresses in the "email" column of a CSV file to the club.
  reset-sync                Make every phone download its shop again. Run it after a restore.`;

/** Returns the command's report, or null when `args` name no command. */
async function runCommand(db: Database, args: string[]): Promise<string | null> {
  const [command, filePath] = args;
  if (command === 'import-club-members' && filePath && args.length === 2) {
    const { addedCount, rowCount } = await importClubMembers(db, await readFile(filePath));
    return `Club members added: ${addedCount}. Already listed: ${rowCount - addedCount}.`;
  }
  if (command === 'reset-sync' && args.length === 1) {
    const { rowCount } = await db.update(shops).set({ syncEpoch: sql`default` });
    return `Shops reset: ${rowCount}.`;
  }
  return null;
}

loadEnvFile();
const pool = createPool(getDatabaseUrl());
try {
  const report = await runCommand(createDatabase(pool), process.argv.slice(2));
  if (report === null) throw new Error(USAGE);
  console.log(report);
} catch (error) {
  if (!(error instanceof Error)) throw error;
  // Drizzle's own message lists the bound parameters. Its cause has the database's reason.
  console.error(error.cause instanceof Error ? error.cause.message : error.message);
  process.exitCode = 1;
} finally {
  await pool.end();
}
