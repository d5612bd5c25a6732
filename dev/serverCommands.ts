import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { serverDirectory } from './paths.ts';

/** Environment variables for the server, as server/src/config.ts lists them. */
export type ServerSettings = Record<string, string>;

const startTimeoutMs = 90_000;
const pollIntervalMs = 100;

/** Adds `email` to the partner club with the server's operator command. */
export async function importClubMember(settings: ServerSettings, email: string): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'glossbay-club-'));
  const csvPath = path.join(directory, 'members.csv');
  try {
    await writeFile(csvPath, `email\n${email}\n`);
    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli.ts', 'import-club-members', csvPath],
      { cwd: serverDirectory, env: { ...process.env, ...settings } },
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Polls `url` until it answers with a 2xx status. Rejects when `signal` aborts. */
export async function waitUntilReady(url: string, signal: AbortSignal): Promise<void> {
  const deadline = Date.now() + startTimeoutMs;
  while (Date.now() < deadline) {
    signal.throwIfAborted();
    const isReady = await fetch(url, { signal }).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) return;
    await setTimeout(pollIntervalMs);
  }
  throw new Error(`${url} did not answer within ${startTimeoutMs} ms.`);
}
