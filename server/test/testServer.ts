import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { createApiServer } from '../src/app.ts';
import { parseConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { createTestDatabase } from './databases.ts';
import { startInbox } from './inbox.ts';

// Importing this module gives the test file its own server, database, inbox and media directory.

const START_TIME = Date.parse('2030-06-03T15:00:00.000Z');

let nowMs = START_TIME;

/** Stands still at 2030-06-03T15:00:00Z until a test moves it. */
export const clock = {
  advance(durationMs: number) {
    nowMs += durationMs;
  },
  set(instant: string) {
    nowMs = Date.parse(instant);
  },
};

const database = await createTestDatabase(inject('templateDatabaseName'));
export const inbox = await startInbox();

export const dependencies = {
  ...createDependencies(
    parseConfig({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Glossbay <no-reply@glossbay.example>',
      PUBLIC_URL: 'https://api.glossbay.example',
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'glossbay-media-')),
      AUTH_SECRET: 'a-secret-that-only-the-tests-use-0123456789',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    }),
  ),
  getNow: () => new Date(nowMs),
};

const httpServer = createApiServer(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

/** Returns an HTTP client that sends `token`, or no token. */
export function createApi(token?: string) {
  const api = supertest.agent(httpServer);
  return token ? api.auth(token, { type: 'bearer' }) : api;
}

export type Api = ReturnType<typeof createApi>;

beforeEach(() => {
  nowMs = START_TIME;
  inbox.setRefusing(false);
});

afterAll(async () => {
  httpServer.close();
  await inbox.close();
  await dependencies.pool.end();
  await database.drop();
  await rm(dependencies.config.MEDIA_DIRECTORY, { recursive: true });
});
