import { getCalendars, getLocales } from 'expo-localization';
import type { RegionSettings } from '../adapters';

export function getRegionSettings(): RegionSettings {
  const [{ languageTag, currencyCode, measurementSystem }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    timeZone: timeZone ?? 'UTC',
    currency: currencyCode ?? 'USD',
    // `oz` is the US fluid ounce, so the UK system, whose ounce differs, gets `ml`.
    unitSystem: measurementSystem === 'metric' || measurementSystem === 'uk' ? 'ml' : 'oz',
    uses24HourClock: uses24hourClock ?? false,
  };
}
