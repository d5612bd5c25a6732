import type { Database } from '@/storage/database';

export interface KillableDatabase extends Database {
  /** Resolves when the app has been killed and its open transaction rolled back. */
  killed: Promise<void>;
  /** Kills the app in place of its `statementCount`th statement from now. */
  scheduleKill(statementCount: number): void;
}

const never = new Promise<never>(() => {});

/** Wraps `database` for one run of the app. After the kill, no statement ever returns. */
export function createKillableDatabase(database: Database): KillableDatabase {
  let remainingCount = Infinity;
  let isInTransaction = false;
  let resolveKilled = (): void => {};
  const killed = new Promise<void>((resolve) => (resolveKilled = resolve));

  async function runStatement<Result>(run: () => Promise<Result>): Promise<Result> {
    remainingCount -= 1;
    if (remainingCount > 0) return run();
    if (remainingCount === 0) {
      if (isInTransaction) await database.execAsync('ROLLBACK');
      resolveKilled();
    }
    return never;
  }

  return {
    killed,
    scheduleKill(statementCount) {
      remainingCount = Math.min(remainingCount, statementCount);
    },
    execAsync: (sql) => runStatement(() => database.execAsync(sql)),
    runAsync: (sql, params) => runStatement(() => database.runAsync(sql, params)),
    getAllAsync: (sql, params) => runStatement(() => database.getAllAsync(sql, params)),
    async withTransactionAsync(task) {
      await runStatement(async () => {
        isInTransaction = true;
        await database.withTransactionAsync(task);
        isInTransaction = false;
      });
    },
  };
}
