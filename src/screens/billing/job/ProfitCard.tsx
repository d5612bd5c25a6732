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
import { ShareBar } from '../../reports/charts/ShareBar';
import { getProfitSegments } from '../../reports/report.view';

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
        <DetailRow label={t('profit.productCost')} value={format.money(productCost.neg())} />
        {hasLaborRate && (
          <DetailRow
            label={t('profit.labor', { duration: format.duration(laborMin) })}
            value={format.money(laborCost.neg())}
          />
        )}
        <DetailRow
          variant="total"
          label={t(hasLaborRate ? 'profit.afterLabor' : 'profit.profit')}
          value={format.money(profit)}
          tone={profit.lt(0) ? 'danger' : undefined}
        />
        <ShareBar segments={getProfitSegments(jobProfit)} maxValue={revenue.toNumber()} />
      </Stack>
      <Divider />
      <Stack gap="sm">
        <DetailRow label={t('profit.margin')} value={format.percent(marginPercent)} />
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
