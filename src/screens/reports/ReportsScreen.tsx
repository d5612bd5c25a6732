import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FigureCards } from './cards/FigureCards';
import { ProductsCard } from './cards/ProductsCard';
import { RevenueCard } from './cards/RevenueCard';
import { ServicesCard } from './cards/ServicesCard';
import { WinRateCard } from './cards/WinRateCard';
import { PeriodPicker } from './PeriodPicker';
import { ReportExportButton } from './ReportExportButton';
import { createReportPeriod } from './reportPeriod.model';
import { useReport, type Report } from './useReport';

/** The previous period's report stays on screen, faded, while the chosen one loads. */
const STALE_OPACITY = 0.35;

function ReportSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={80} />
      <Skeleton width={180} height={36} />
      <Skeleton height={200} />
      <Skeleton />
      <Skeleton />
    </Card>
  );
}

function ReportCards({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { period, totals, services, products } = report;
  return (
    <>
      {totals.jobCount > 0 ? (
        <RevenueCard key={period.from + period.to} report={report} />
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon={ChartColumn}
            title={t('noJobs.title')}
            message={t('noJobs.message')}
          />
        </Card>
      )}
      <FigureCards totals={totals} />
      {services.length > 0 && <ServicesCard services={services} />}
      <WinRateCard winRate={report.winRate} />
      {products.length > 0 && <ProductsCard products={products} />}
    </>
  );
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const [period, setPeriod] = useState(() => createReportPeriod('month', today));
  const report = useReport(period);
  const isStale = report?.period !== period;

  return (
    <Screen
      title={t('title')}
      hasLargeTitle
      onBack={navigation.goBack}
      onRefresh={refresh}
      headerActions={<ReportExportButton period={period} />}
    >
      <Stack gap="sm">
        <PeriodPicker period={period} onChange={setPeriod} />
        <Stack aria-busy={isStale} style={report && isStale && { opacity: STALE_OPACITY }}>
          {report ? <ReportCards report={report} /> : <ReportSkeleton />}
        </Stack>
      </Stack>
    </Screen>
  );
}
