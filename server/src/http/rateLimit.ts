import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../context.ts';
import { createKeyedHash } from '../modules/auth/keyedHash.ts';
import { Problem } from './problem.ts';

export interface RateLimit {
  /** Separates this limit's counters from every other limit's. */
  name: string;
  requestCount: number;
  durationSeconds: number;
}

function createLimiter({ pool }: Dependencies, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.requestCount,
    duration: limit.durationSeconds,
  });
}

/**
 * Counts one request for `key`, such as an IP address or a shop id, and throws a 429 problem when
 * that exceeds `limit`. It takes its own connection, so call it outside any transaction.
 */
export async function enforceRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, limit).consume(createKeyedHash(dependencies.config, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const detail = `Limit ${limit.name} allows ${limit.requestCount} requests in ${limit.durationSeconds} seconds.`;
    throw new Problem(429, 'rate_limited', detail, {
      retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
    });
  }
}

export async function resetRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(dependencies, limit).delete(createKeyedHash(dependencies.config, key));
}
