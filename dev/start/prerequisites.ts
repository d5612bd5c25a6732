import { existsSync } from 'node:fs';
import path from 'node:path';
import { serverDirectory } from '../paths.ts';

/** Call it before importing a module that needs the server's packages. */
export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
}

/** Runs `command`, and reports its failure as one line instead of a stack trace. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
