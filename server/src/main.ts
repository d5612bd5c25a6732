import { once } from 'node:events';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { loadEnvFile } from './loadEnvFile.ts';

loadEnvFile();
const config = parseConfig(process.env);
const dependencies = createDependencies(config);
const server = createApp(dependencies).listen(config.PORT, config.HOST);
await once(server, 'listening');
dependencies.logger.info({ address: server.address() }, 'listening');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await once(server.close(), 'close');
await dependencies.pool.end();
