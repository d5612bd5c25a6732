import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { serverDirectory } from '../../dev/paths.ts';
import { waitUntilReady, type ServerSettings } from '../../dev/serverCommands.ts';

export interface ServerProcess {
  url: string;
  /** Starts the process on the same port, unless it is running. */
  start(): Promise<void>;
  /** Sends SIGKILL, so requests in progress get no response. */
  kill(): Promise<void>;
  restart(): Promise<void>;
}

/** Binds `server` to a free loopback port and returns the port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Describes the real server as a child process on `port`, which `start` then runs. */
export function createServerProcess(settings: ServerSettings, port: number): ServerProcess {
  const url = `http://127.0.0.1:${port}`;
  let child: ReturnType<typeof spawn> | null = null;

  async function start(): Promise<void> {
    if (child) return;
    const newChild = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
      cwd: serverDirectory,
      env: { ...process.env, ...settings, HOST: '127.0.0.1', PORT: String(port) },
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    child = newChild;
    const killChild = (): boolean => newChild.kill('SIGKILL');
    const exitController = new AbortController();
    process.once('exit', killChild);
    newChild.once('exit', (exitCode) => {
      child = null;
      process.off('exit', killChild);
      exitController.abort(new Error(`The server exited with code ${exitCode}.`));
    });
    await waitUntilReady(`${url}/health`, exitController.signal);
  }

  async function kill(): Promise<void> {
    if (!child) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function restart(): Promise<void> {
    await kill();
    await start();
  }

  return { url, start, kill, restart };
}
