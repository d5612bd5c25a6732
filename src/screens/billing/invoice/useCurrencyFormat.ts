import { useMemo } from 'react';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/useFormat';

/** Returns the formatter for an invoice's `currency`, which the shop may have changed since. */
export function useCurrencyFormat(currency: string): Formatter {
  const format = useFormat();
  return useMemo(
    () =>
      currency === format.settings.currency
        ? format
        : createFormatter({ ...format.settings, currency }),
    [format, currency],
  );
}
