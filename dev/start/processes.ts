import { concurrently } from 'concurrently';
import { mkdirSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { previewDirectory, rootDirectory, serverDirectory } from '../paths.ts';
import type { ServerSettings } from '../serverCommands.ts';
import { loopbackAddress, type Ports } from './network.ts';

interface Processes {
  /** Aborts when the processes have ended. One that exits ends the others. */
  exitSignal: AbortSignal;
  /** Resolves, when all have ended, to whether the first to end succeeded. */
  result: Promise<boolean>;
  kill(): void;
}

function createExpoSettings(host: string, serverPort: number): Record<string, string> {
  // Metro keeps its cache at a fixed name in TMPDIR, which another user may already own.
  const cacheDirectory = path.join(tmpdir(), `glossbay-${userInfo().username}`);
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    EXPO_PUBLIC_API_URL: `http://${host}:${serverPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    TMPDIR: cacheDirectory,
  };
}

/** Starts the server in watch mode, the preview's bundler and the phone's bundler. */
export function startProcesses(
  ports: Ports,
  publicHost: string,
  settings: ServerSettings,
): Processes {
  const hostOption = publicHost === loopbackAddress ? '--localhost' : '--lan';
  const { commands, result } = concurrently(
    [
      {
        name: 'server',
        command: 'tsx watch --clear-screen=false src/main.ts',
        cwd: serverDirectory,
        env: settings,
      },
      {
        name: 'preview',
        command: `expo start --localhost --port ${ports.preview}`,
        cwd: previewDirectory,
        env: createExpoSettings(loopbackAddress, ports.server),
      },
      {
        name: 'phone',
        command: `expo start --dev-client ${hostOption} --port ${ports.bundler}`,
        cwd: rootDirectory,
        env: createExpoSettings(publicHost, ports.server),
        // Expo prints its QR code and reads keys only when it has the terminal.
        raw: true,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );

  const exitController = new AbortController();
  return {
    exitSignal: exitController.signal,
    result: result
      .then(
        () => true,
        () => false,
      )
      .finally(() => exitController.abort(new Error('Stopped before start-up was complete.'))),
    kill: () => commands.forEach((command) => command.kill()),
  };
}
