import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { getDatabaseUrl } from '../src/config.ts';
import { loadEnvFile } from '../src/loadEnvFile.ts';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getUrlForDatabase(name: string): string {
  loadEnvFile();
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that DATABASE_URL names. */
export async function runAdminStatement(statement: string): Promise<pg.QueryResult> {
  const connectionString = getUrlForDatabase('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? ` (${error.message})` : '';
    const { host } = new URL(connectionString);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${reason}. Start it, or set DATABASE_URL in the environment or in server/.env.`,
    );
  }
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `glossbay_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  await runAdminStatement(`alter database ${name} set synchronous_commit = off`);
  return {
    name,
    url: getUrlForDatabase(name),
    async drop() {
      await runAdminStatement(`drop database ${name} with (force)`);
    },
  };
}
