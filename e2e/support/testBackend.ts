import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Backend } from '../../dev/api/accounts.ts';
import { createApiClient } from '../../dev/api/apiClient.ts';
import { importClubMember } from '../../dev/serverCommands.ts';
import { migrateDatabase } from '../../server/src/db/client.ts';
import { createTestDatabase } from '../../server/test/databases.ts';
import { startInbox } from '../../server/test/inbox.ts';
import { createServerProcess, findFreePort, type ServerProcess } from './serverProcess.ts';

export interface TestBackend extends Backend, ServerProcess {
  databaseUrl: string;
  inbox: Awaited<ReturnType<typeof startInbox>>;
  /** Starts another server process on the same database, inbox and media directory. */
  startAdditionalServer(): Promise<ServerProcess>;
  /** Ends every process and deletes the database and the media directory. */
  stop(): Promise<void>;
}

/**
 * Returns the header by which a reverse proxy reports a new client. Rate limits count by IP
 * address, so without it all tests would share the limit of one shop's network.
 */
export function createForwardedForHeader(): Record<string, string> {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

/** Starts the real server with its own database, SMTP inbox and media directory. */
export async function startTestBackend(): Promise<TestBackend> {
  const database = await createTestDatabase();
  const inbox = await startInbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'glossbay-media-'));
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Glossbay <no-reply@glossbay.example>',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MEDIA_DIRECTORY: mediaDirectory,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  const server = createServerProcess(settings, port);
  const servers = [server];

  async function startAdditionalServer(): Promise<ServerProcess> {
    const additionalServer = createServerProcess(settings, await findFreePort());
    servers.push(additionalServer);
    await additionalServer.start();
    return additionalServer;
  }

  async function stop(): Promise<void> {
    await Promise.all(servers.map(({ kill }) => kill()));
    await inbox.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  try {
    await migrateDatabase(database.url);
    await server.start();
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    ...server,
    databaseUrl: database.url,
    inbox,
    createApi: () => createApiClient(server.url, createForwardedForHeader()),
    getLatestEmailText: async (address) => inbox.getEmails(address).at(-1)?.text,
    importClubMember: (email) => importClubMember(settings, email),
    startAdditionalServer,
    stop,
  };
}
