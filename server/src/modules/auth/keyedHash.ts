import { createHmac } from 'node:crypto';
import type { Config } from '../../config.ts';

/** Hashes a guessable `value`, so that a copy of the database alone does not reveal it. */
export function createKeyedHash(config: Config, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(value).digest('hex');
}
