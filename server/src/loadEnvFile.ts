import { existsSync } from 'node:fs';

/** Reads `server/.env`, if there is one. Variables that are already set keep their values. */
export function loadEnvFile(): void {
  const envFile = new URL('../.env', import.meta.url);
  if (existsSync(envFile)) process.loadEnvFile(envFile);
}
