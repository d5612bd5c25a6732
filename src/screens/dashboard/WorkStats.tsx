import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isProductLow } from '@/screens/inventory/product.view';
import type { Agenda } from './dashboard.view';
import { DashboardStat } from './DashboardStat';

interface WorkStatsProps {
  agenda: Agenda;
  isLoading: boolean;
}

function JobsTodayStat({ agenda, isLoading }: WorkStatsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const { todayJobs, inProgressCount, overdueCount } = agenda;

  function getCaption(): string {
    if (overdueCount > 0) return t('stats.overdue', { count: overdueCount });
    if (inProgressCount > 0) return t('stats.inProgress', { count: inProgressCount });
    return todayJobs.length > 0 ? t('stats.noneStarted') : t('stats.nothingBooked');
  }

  return (
    <DashboardStat
      isLoading={isLoading}
      icon={CalendarCheck}
      label={t('stats.jobsToday')}
      value={String(todayJobs.length)}
      caption={getCaption()}
      onPress={() => navigation.navigate('Tabs', { screen: 'JobsTab', params: { view: 'today' } })}
    />
  );
}

function LowStockStat(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const products = useActiveRecords('products');
  const isLoading = useIsLoading('products');
  const count = useMemo(() => products.filter(isProductLow).length, [products]);
  return (
    <DashboardStat
      isLoading={isLoading}
      icon={PackageOpen}
      tone="danger"
      label={t('stats.lowStock')}
      value={String(count)}
      valueTone={count > 0 ? 'danger' : undefined}
      caption={count > 0 ? t('stats.toReorder') : t('stats.nothingLow')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'InventoryTab',
          params: count > 0 ? { filter: 'low' } : undefined,
        })
      }
    />
  );
}

/** The figures that every role sees. */
export function WorkStats({ agenda, isLoading }: WorkStatsProps): ReactElement {
  return (
    <Row>
      <JobsTodayStat agenda={agenda} isLoading={isLoading} />
      <LowStockStat />
    </Row>
  );
}
