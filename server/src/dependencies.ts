import { randomUUID } from 'node:crypto';
import { destination, pino } from 'pino';
import type { Config } from './config.ts';
import type { Dependencies } from './context.ts';
import { createDatabase, createPool } from './db/client.ts';
import { describeError } from './logging.ts';
import { createMailer } from './mail/mailer.ts';

export function createDependencies(config: Config): Dependencies {
  const logger = pino({ level: config.LOG_LEVEL }, destination({ sync: false }));
  const pool = createPool(config.DATABASE_URL);
  // Without listeners, a lost connection would end the process. The pool reconnects on demand.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error: describeError(error) }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return {
    config,
    pool,
    db: createDatabase(pool),
    mailer: createMailer(config, logger),
    logger,
    getNow: () => new Date(),
    createId: randomUUID,
  };
}
