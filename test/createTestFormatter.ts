import { createFormatter } from '@/i18n/formatter';
import type { UnitSystem } from '@domain/units';

export function createTestFormatter(unitSystem: UnitSystem = 'oz') {
  return createFormatter({
    locale: 'en-US',
    currency: 'USD',
    unitSystem,
    timeZone: 'America/Chicago',
    uses24HourClock: false,
  });
}
