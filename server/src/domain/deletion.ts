/** Days between a shop's deletion request and its purge, during which the owner can cancel. */
export const SHOP_PURGE_DELAY_DAYS = 7;

export function getPurgeTime(deletionRequestedAt: string): string {
  const delayMs = SHOP_PURGE_DELAY_DAYS * 86_400_000;
  return new Date(Date.parse(deletionRequestedAt) + delayMs).toISOString();
}
