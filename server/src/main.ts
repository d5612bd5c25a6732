import { once } from 'node:events';
import { createApiServer } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { loadEnvFile } from './loadEnvFile.ts';
import { startTaskRunner } from './tasks/startTaskRunner.ts';

/** How long requests in flight may take to finish after a stop signal. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

loadEnvFile();
const config = parseConfig(process.env);
const dependencies = createDependencies(config);
const taskRunner = await startTaskRunner(dependencies);
const server = createApiServer(dependencies).listen(config.PORT, config.HOST);
await once(server, 'listening');
dependencies.logger.info({ address: server.address() }, 'listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT'), taskRunner.promise]);
dependencies.logger.info('shutting down');
setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
await Promise.all([once(server.close(), 'close'), taskRunner.stop()]);
await dependencies.pool.end();
