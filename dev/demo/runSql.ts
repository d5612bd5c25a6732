import { createPool } from '../../server/src/db/client.ts';
import type { DemoShop } from './demoShop.ts';

/** Only for backdating what the API dates by its own clock, whatever `X-Edited-At` says. */
export async function runSql(demo: DemoShop, sql: string, params: unknown[]): Promise<void> {
  const pool = createPool(demo.databaseUrl);
  try {
    await pool.query(sql, params);
  } finally {
    await pool.end();
  }
}
