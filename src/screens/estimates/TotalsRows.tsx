import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals, type PricedDocument } from '@domain/totals';
import { DetailRow } from '@/components/common/DetailRow';
import { Stack } from '@/components/common/Stack';
import { useFormat } from '@/i18n/useFormat';

export function TotalsRows({ terms }: { terms: Required<PricedDocument> }): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const { subtotal, discount, tax, total } = calculateTotals(terms, format.settings.currency);
  return (
    <Stack gap="sm">
      <DetailRow label={t('totals.subtotal')} value={format.money(subtotal)} />
      {discount.gt(0) && (
        <DetailRow label={t('discount.label')} value={`−${format.money(discount)}`} />
      )}
      {terms.taxRate !== '0' && (
        <DetailRow
          label={t('totals.tax', { rate: format.decimal(terms.taxRate, 6) })}
          value={format.money(tax)}
        />
      )}
      <DetailRow variant="total" label={t('totals.total')} value={format.money(total)} />
    </Stack>
  );
}
