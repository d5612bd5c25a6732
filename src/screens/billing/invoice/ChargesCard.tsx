import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateLineTotal, type PricedDocument } from '@domain/totals';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import type { SectionHeaderProps } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TotalsRows } from '../TotalsRows';
import { useCurrencyFormat } from './useCurrencyFormat';

interface ChargesCardProps {
  document: Omit<PricedDocument, 'lines'> & {
    lines: readonly { description: string; qty: number; unitPrice?: string }[];
  };
  currency: string;
  action?: SectionHeaderProps['action'];
}

export function ChargesCard({ document, currency, action }: ChargesCardProps): ReactElement {
  const { t } = useTranslation('billing');
  const format = useCurrencyFormat(currency);
  return (
    <SectionCard title={t('invoice.charges')} icon={ReceiptText} action={action}>
      <Stack gap="sm">
        {document.lines.map((line, index) => (
          <Row key={index} align="baseline" gap="lg">
            <Text color="heading" style={{ flex: 1 }}>
              {line.qty === 1
                ? line.description
                : t('totals.lineWithQty', { qty: line.qty, description: line.description })}
            </Text>
            <Text color="heading" isTabular>
              {format.money(calculateLineTotal(line, currency))}
            </Text>
          </Row>
        ))}
      </Stack>
      <Divider />
      <TotalsRows document={document} format={format} />
    </SectionCard>
  );
}
