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
  /** `inline` where a balance follows and is the figure that matters. */
  totalVariant?: 'total' | 'inline';
}

/** The total, after the subtotal, discount and tax when they change it. */
export function TotalsRows({
  document,
  format,
  totalVariant = 'total',
}: TotalsRowsProps): ReactElement {
  const { t } = useTranslation('billing');
  const { subtotal, discount, tax, total } = calculateTotals(document, format.settings.currency);
  return (
    <Stack gap="sm">
      {(discount.gt(0) || tax.gt(0)) && (
        <DetailRow label={t('totals.subtotal')} value={format.money(subtotal)} />
      )}
      {discount.gt(0) && (
        <DetailRow label={t('totals.discount')} value={`−${format.money(discount)}`} />
      )}
      {tax.gt(0) && (
        <DetailRow
          label={t('totals.tax', { rate: format.decimal(document.taxRate ?? '0', 6) })}
          value={format.money(tax)}
        />
      )}
      <DetailRow variant={totalVariant} label={t('totals.total')} value={format.money(total)} />
    </Stack>
  );
}
