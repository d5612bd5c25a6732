import type Big from 'big.js';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { HeadlineAmount } from '@/screens/shared/HeadlineAmount';
import { LegendItem } from '../charts/LegendItem';
import { StackedBarChart } from '../charts/StackedBarChart';
import { getRevenueChart, PROFIT_TONES } from '../report.view';
import { calculateChangePercent, formatPeriod } from '../reportPeriod.model';
import type { Report } from '../useReport';

/** Selecting a bar shows that bar's figures in place of the period's. */
export function RevenueCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { period, buckets, comparison } = report;
  const chart = useMemo(
    () => getRevenueChart(period, buckets, today, format),
    [period, buckets, today, format],
  );

  const selectedBucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const { revenue, productCost, laborCost, profit, jobCount } = selectedBucket ?? report.totals;
  const changePercent = selectedBucket ? null : calculateChangePercent(revenue, comparison.revenue);
  const isLoss = profit.lt(0);
  const getShare = (amount: Big): string | undefined =>
    revenue.eq(0) ? undefined : format.percent(amount.times(100).div(revenue));

  return (
    <Card gap="lg">
      <Stack gap="xxs">
        <Text variant="secondaryStrong" color="muted">
          {selectedBucket
            ? t('figures.revenueIn', { period: formatPeriod(selectedBucket.period, format) })
            : t('figures.revenue')}
        </Text>
        <Row justify="space-between" wrap>
          <HeadlineAmount amount={format.money(revenue)} />
          {changePercent && (
            <Pill
              icon={changePercent.lt(0) ? TrendingDown : TrendingUp}
              tone={changePercent.lt(0) ? 'danger' : 'success'}
              label={`${changePercent.gt(0) ? '+' : ''}${format.percent(changePercent)}`}
            />
          )}
        </Row>
        <Text variant="secondary">
          {changePercent
            ? t('figures.comparison', {
                amount: format.money(comparison.revenue),
                period: formatPeriod(comparison.period, format),
              })
            : t('figures.jobCount', { count: jobCount })}
        </Text>
      </Stack>
      <StackedBarChart
        {...chart}
        label={t('chart.label')}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      <Stack gap="sm">
        <LegendItem
          tone={PROFIT_TONES.productCost}
          label={t('figures.productCost')}
          share={getShare(productCost)}
          value={format.money(productCost)}
        />
        <LegendItem
          tone={PROFIT_TONES.laborCost}
          label={t('figures.labor')}
          share={getShare(laborCost)}
          value={format.money(laborCost)}
        />
        <LegendItem
          tone={isLoss ? PROFIT_TONES.loss : PROFIT_TONES.profit}
          label={t(isLoss ? 'figures.loss' : 'figures.profit')}
          share={getShare(profit)}
          value={format.money(profit)}
        />
      </Stack>
    </Card>
  );
}
