import CarFront from 'lucide-react-native/icons/car-front';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportTotals } from '@domain/jobReport';
import { calculateProfitPerHour } from '@domain/profit';
import { calculateStockValue } from '@domain/stockValue';
import type { Product } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { StatCard } from '@/components/common/StatCard';
import { useActiveRecords } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';

export function FigureCards({ totals }: { totals: ReportTotals }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  // Valuing thousands of products takes several frames, so it follows the first render.
  const products = useDeferredValue<Product[] | null>(useActiveRecords('products'), null);
  const stockValue = useMemo(() => products && calculateStockValue(products), [products]);
  const { revenue, profit, tax, jobCount, laborMin } = totals;
  const profitPerHour = calculateProfitPerHour(profit, laborMin);
  const noValue = t('common:format.noValue');

  return (
    <Stack>
      <Row>
        <StatCard
          icon={CarFront}
          tone="info"
          label={t('figures.averageJob')}
          value={jobCount > 0 ? format.money(revenue.div(jobCount)) : noValue}
          caption={t('figures.jobCount', { count: jobCount })}
        />
        <StatCard
          icon={Timer}
          label={t('figures.profitPerHour')}
          value={profitPerHour ? format.money(profitPerHour) : noValue}
          caption={t('figures.hoursWorked', { duration: format.duration(laborMin) })}
        />
      </Row>
      <Row>
        <StatCard
          icon={Landmark}
          tone="pink"
          label={t('figures.tax')}
          value={format.money(tax)}
          caption={t('figures.taxCaption')}
        />
        <StatCard
          icon={Package}
          tone="cyan"
          label={t('figures.stockValue')}
          value={stockValue ? format.money(stockValue) : noValue}
          caption={t('figures.stockValueCaption')}
        />
      </Row>
    </Stack>
  );
}
