import { createPool, migrateDatabase } from '../../server/src/db/client.ts';
import { runAdminStatement } from '../../server/test/databases.ts';
import type { Backend } from '../api/accounts.ts';
import { demoEmails } from '../demo/demoShop.ts';
import { loadDemoShop } from '../demo/loadDemoShop.ts';

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rows } = await runAdminStatement('select datname from pg_database');
  if (!rows.some(({ datname }) => datname === name)) {
    const identifier = `"${name.replaceAll('"', '""')}"`;
    await runAdminStatement(`create database ${identifier} template template0 encoding 'UTF8'`);
  }
  await migrateDatabase(databaseUrl);
}

/** Loads the demo shop into a database without users. Returns whether the database has it. */
export async function loadDemoShopOnce(backend: Backend): Promise<boolean> {
  const pool = createPool(backend.databaseUrl);
  try {
    const { rows } = await pool.query<{ email: string | null }>('select email from users');
    if (rows.length > 0) return rows.some(({ email }) => email === demoEmails.owner);

    console.log('Loading the demo shop...');
    try {
      await backend.importClubMember(demoEmails.club);
      await loadDemoShop(backend, Intl.DateTimeFormat().resolvedOptions().timeZone);
    } catch (error) {
      // Removes a partial load, so that the next start loads the shop again.
      await pool.query('truncate users, shops, sign_in_codes cascade');
      throw error;
    }
    return true;
  } finally {
    await pool.end();
  }
}
