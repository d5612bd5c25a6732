import { MILLISECONDS_PER_DAY } from './dates.ts';

/** Days between a shop's deletion request and its purge, during which the owner can cancel. */
export const SHOP_PURGE_DELAY_DAYS = 7;

export const SHOP_PURGE_DELAY_MS = SHOP_PURGE_DELAY_DAYS * MILLISECONDS_PER_DAY;

export function getPurgeTime(deletionRequestedAt: string): string {
  return new Date(Date.parse(deletionRequestedAt) + SHOP_PURGE_DELAY_MS).toISOString();
}
