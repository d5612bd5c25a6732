import { getLocalDate } from '@domain/dates';
import { useMembership } from './useMembership';
import { useNow } from './useNow';

/** Returns today's date (`YYYY-MM-DD`) in the shop's time zone. */
export function useToday(): string {
  return getLocalDate(useNow(), useMembership().shop.timeZone);
}
