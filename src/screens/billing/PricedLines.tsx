import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateLineTotal, type PricedDocument } from '@domain/totals';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import type { Formatter } from '@/i18n/formatter';
import { TotalsRows } from './TotalsRows';

export interface PricedLinesProps {
  document: Omit<PricedDocument, 'lines'> & {
    lines: readonly { description: string; qty: number; unitPrice?: string }[];
  };
  /** Has the document's currency. */
  format: Formatter;
}

/** The lines of an estimate or an invoice, then their totals. */
export function PricedLines({ document, format }: PricedLinesProps): ReactElement {
  const { t } = useTranslation('billing');
  return (
    <>
      <Stack>
        {document.lines.map((line, index) => (
          <Row key={index} align="flex-start">
            <Stack flex={1} gap="xxs">
              <Text variant="bodyStrong">{line.description}</Text>
              {line.qty > 1 && (
                <Text variant="secondary" isTabular>
                  {t('totals.qtyAtPrice', {
                    qty: line.qty,
                    price: format.money(line.unitPrice ?? '0'),
                  })}
                </Text>
              )}
            </Stack>
            <Text variant="bodyStrong" align="right" isTabular>
              {format.money(calculateLineTotal(line, format.settings.currency))}
            </Text>
          </Row>
        ))}
      </Stack>
      <Divider />
      <TotalsRows document={document} format={format} />
    </>
  );
}
