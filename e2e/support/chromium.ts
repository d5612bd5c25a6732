import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : executableNames.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Cannot find Chromium. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Chromium contacts Google's hosts even with background networking off.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
