import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobProductCost, isJobOpen } from '@domain/jobs';
import { calculateJobProfit, calculateProfitPerHour } from '@domain/profit';
import { calculateMarginPercent } from '@domain/services';
import type { Job } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useMembership } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import { LegendItem } from '../../reports/charts/LegendItem';
import { ShareBar } from '../../reports/charts/ShareBar';
import { getProfitSegments, PROFIT_TONES } from '../../reports/report.view';

export function ProfitCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const { shop } = useMembership();
  const jobProfit = calculateJobProfit(job, shop.currency);
  const { revenue, productCost, laborCost, profit, laborMin } = jobProfit;
  const marginPercent = calculateMarginPercent(revenue, calculateJobProductCost(job));
  const profitPerHour = calculateProfitPerHour(profit, laborMin);
  const hasLaborRate = typeof job.laborRate === 'string';

  return (
    <SectionCard
      title={t(isJobOpen(job) ? 'profit.expectedTitle' : 'profit.title')}
      icon={TrendingUp}
    >
      <Stack gap="sm">
        <DetailRow label={t('profit.revenue')} value={format.money(revenue)} />
        <ShareBar segments={getProfitSegments(jobProfit)} maxValue={revenue.toNumber()} />
      </Stack>
      <Stack gap="sm">
        <LegendItem
          tone={PROFIT_TONES.productCost}
          label={t('profit.productCost')}
          value={format.money(productCost)}
        />
        {hasLaborRate && (
          <LegendItem
            tone={PROFIT_TONES.laborCost}
            label={t('profit.labor', { duration: format.duration(laborMin) })}
            value={format.money(laborCost)}
          />
        )}
        <LegendItem
          tone={profit.lt(0) ? PROFIT_TONES.loss : PROFIT_TONES.profit}
          label={t(hasLaborRate ? 'profit.afterLabor' : 'profit.profit')}
          value={format.money(profit)}
        />
      </Stack>
      <Divider />
      <Stack gap="sm">
        <DetailRow
          label={t(hasLaborRate ? 'profit.marginBeforeLabor' : 'profit.margin')}
          value={format.percent(marginPercent)}
        />
        {profitPerHour && (
          <DetailRow label={t('profit.perHour')} value={format.money(profitPerHour)} />
        )}
        {!hasLaborRate && shop.laborRate === null && (
          <Text variant="secondary">{t('profit.noLaborRate')}</Text>
        )}
      </Stack>
    </SectionCard>
  );
}
