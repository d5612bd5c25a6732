import type Big from 'big.js';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateMarginPercent } from '@domain/services';
import { calculateTotals } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { useFormat } from '@/i18n/useFormat';
import { getMarginTone } from '../../services/marginTone';

interface MarginCardProps {
  estimate: Estimate;
  productCost: Big;
}

export function MarginCard({ estimate, productCost }: MarginCardProps): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const { netTotal } = calculateTotals(estimate, format.settings.currency);
  const marginPercent = calculateMarginPercent(netTotal, productCost);
  return (
    <SectionCard title={t('margin.title')} icon={TrendingUp} detail={t('margin.private')}>
      <Stack gap="sm">
        <DetailRow label={t('margin.productCost')} value={format.money(productCost)} />
        <DetailRow
          label={t('margin.margin')}
          value={format.percent(marginPercent)}
          tone={getMarginTone(marginPercent)}
        />
      </Stack>
    </SectionCard>
  );
}
