import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/common/SectionCard';
import type { SectionHeaderProps } from '@/components/common/SectionHeader';
import { PricedLines, type PricedLinesProps } from '../PricedLines';
import { useCurrencyFormat } from './useCurrencyFormat';

interface ChargesCardProps {
  document: PricedLinesProps['document'];
  currency: string;
  action?: SectionHeaderProps['action'];
}

export function ChargesCard({ document, currency, action }: ChargesCardProps): ReactElement {
  const { t } = useTranslation('billing');
  const format = useCurrencyFormat(currency);
  return (
    <SectionCard title={t('invoice.charges')} icon={ReceiptText} action={action}>
      <PricedLines document={document} format={format} />
    </SectionCard>
  );
}
