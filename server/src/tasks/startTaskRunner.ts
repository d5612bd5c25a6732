import { Logger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../context.ts';
import { describeError } from '../logging.ts';
import { deleteUnusedPhotos } from '../modules/photos/unusedPhotos.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';
import { purgeDueShops } from './purgeDueShops.ts';

// Each run finds its own work in the database, so the next run stands in for a retry.
const CRONTAB = `
*/10 * * * * purgeDueShops ?max=1
*/10 * * * * deleteExpiredRows ?max=1
15 4 * * * deleteUnusedPhotos ?max=1
`;

/** Starts the scheduled tasks. However many processes call this, one of them takes each run. */
export function startTaskRunner(dependencies: Dependencies): Promise<Runner> {
  const { config, logger } = dependencies;
  return run({
    connectionString: config.DATABASE_URL,
    maxPoolSize: 2,
    noHandleSignals: true,
    crontab: CRONTAB,
    taskList: {
      purgeDueShops: () => purgeDueShops(dependencies),
      deleteExpiredRows: () => deleteExpiredRows(dependencies),
      deleteUnusedPhotos: () => deleteUnusedPhotos(dependencies),
    },
    // The runner's own messages quote error messages, which can hold user content.
    logger: new Logger((scope) => (level, _message, meta) => {
      if (level !== 'error') return;
      const error = describeError(meta?.error);
      logger.error({ task: scope.taskIdentifier, error }, 'task runner error');
    }),
  });
}
