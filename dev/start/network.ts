import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export const loopbackAddress = '127.0.0.1';

export interface Ports {
  server: number;
  smtp: number;
  inbox: number;
  bundler: number;
  preview: number;
}

/** Returns the port in the environment variable `settingName`, and throws unless it is free. */
async function getFreePort(settingName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[settingName] ?? defaultPort);
  const server = createServer();
  try {
    await once(server.listen(port, loopbackAddress), 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} is not available. Stop the program that uses it, or set ${settingName}.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
  return port;
}

export async function getPorts(): Promise<Ports> {
  return {
    server: await getFreePort('PORT', 3000),
    smtp: await getFreePort('SMTP_PORT', 1025),
    inbox: await getFreePort('INBOX_PORT', 1080),
    bundler: await getFreePort('BUNDLER_PORT', 8081),
    preview: await getFreePort('PREVIEW_PORT', 8082),
  };
}

/** Returns the address at which a phone on the local network reaches this computer. */
export function getLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan found no network address. Connect, or set LAN_ADDRESS.');
  return address;
}
