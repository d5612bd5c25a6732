import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals, type PricedDocument } from '@domain/totals';
import { DetailRow } from '@/components/common/DetailRow';
import { Stack } from '@/components/common/Stack';
import type { Formatter } from '@/i18n/formatter';

interface TotalsRowsProps {
  document: PricedDocument;
  /** Has the document's currency. */
  format: Formatter;
}

/** The rows that lead up to the total. Renders nothing when there is neither discount nor tax. */
export function TotalsRows({ document, format }: TotalsRowsProps): ReactElement | null {
  const { t } = useTranslation('billing');
  const { subtotal, discount, tax } = calculateTotals(document, format.settings.currency);
  if (discount.eq(0) && tax.eq(0)) return null;
  return (
    <Stack gap="sm">
      <DetailRow label={t('totals.subtotal')} value={format.money(subtotal)} />
      {discount.gt(0) && (
        <DetailRow label={t('totals.discount')} value={format.money(discount.neg())} />
      )}
      {tax.gt(0) && (
        <DetailRow
          label={t('totals.tax', { rate: format.decimal(document.taxRate ?? '0', 4) })}
          value={format.money(tax)}
        />
      )}
    </Stack>
  );
}
