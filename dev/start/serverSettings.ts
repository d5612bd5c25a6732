import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getDatabaseUrl } from '../../server/src/config.ts';
import { dataDirectory } from '../paths.ts';
import type { ServerSettings } from '../serverCommands.ts';
import { loopbackAddress, type Ports } from './network.ts';

function loadAuthSecret(): string {
  const secretPath = path.join(dataDirectory, 'auth-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(dataDirectory, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

/** `publicHost` is the address that phones and links in email use. */
export function createServerSettings(ports: Ports, publicHost: string): ServerSettings {
  return {
    DATABASE_URL: getDatabaseUrl(),
    HOST: publicHost === loopbackAddress ? loopbackAddress : '0.0.0.0',
    PORT: String(ports.server),
    PUBLIC_URL: `http://${publicHost}:${ports.server}`,
    SMTP_URL: `smtp://${loopbackAddress}:${ports.smtp}`,
    MAIL_FROM: process.env.MAIL_FROM ?? 'Glossbay <no-reply@glossbay.example>',
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY ?? path.join(dataDirectory, 'media'),
    AUTH_SECRET: process.env.AUTH_SECRET ?? loadAuthSecret(),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
}
