import timeZones from '@vvo/tzdb/raw-time-zones.json';
import { data as currencies } from 'currency-codes';
import { UNIT_SYSTEMS } from '@domain/units';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';

interface RegionOption {
  value: string;
  label: string;
  description?: string;
  keywords?: string;
}

/** ISO 4217 also lists funds, metals and test codes, in which no shop charges. */
const NON_CURRENCY_CODE_PATTERN = /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|VED|X(?!AF|CD|OF|PF)..)$/;

const CURRENCY_OPTIONS = currencies
  .filter(({ code }) => !NON_CURRENCY_CODE_PATTERN.test(code))
  .map(({ code, currency, countries }) => ({
    value: code,
    label: joinDetails([code, currency]),
    keywords: countries.join(' '),
  }));

const TIME_ZONE_OPTIONS = timeZones.map(({ name, alternativeName, countryName, mainCities }) => ({
  value: name,
  label: getTimeZoneCity(name),
  description: joinDetails([alternativeName, countryName]),
  keywords: mainCities.join(' '),
}));

export const UNIT_SYSTEM_OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  label: i18n.t(`account:shop.units.${value}`),
}));

/** `America/New_York` gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Puts `current` first. A phone can report a value that the list lacks. */
function withCurrentFirst(options: RegionOption[], current: RegionOption): RegionOption[] {
  const listedOption = options.find(({ value }) => value === current.value);
  return [listedOption ?? current, ...options.filter((option) => option !== listedOption)];
}

export function getCurrencyOptions(currency: string): RegionOption[] {
  return withCurrentFirst(CURRENCY_OPTIONS, { value: currency, label: currency });
}

export function getTimeZoneOptions(timeZone: string): RegionOption[] {
  return withCurrentFirst(TIME_ZONE_OPTIONS, { value: timeZone, label: getTimeZoneCity(timeZone) });
}
