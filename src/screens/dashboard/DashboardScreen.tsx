import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate, Job } from '@/backend/types';
import { GradientBackground } from '@/components/common/GradientBackground';
import { Stack } from '@/components/common/Stack';
import { Screen } from '@/components/layout/Screen';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useSyncState } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EstimateRow } from '@/screens/estimates/EstimateRow';
import { JobRow } from '@/screens/jobs/JobRow';
import { SetupChecklist } from '@/screens/onboarding/SetupChecklist';
import { getAgenda, getOpenEstimates } from './dashboard.view';
import { DashboardSection } from './DashboardSection';
import { DueVehiclesRow } from './DueVehiclesRow';
import { MoneyStats } from './MoneyStats';
import { QuickActions } from './QuickActions';
import { ShopChip } from './ShopChip';
import { WorkStats } from './WorkStats';

const SECTION_ROW_COUNT = 3;
const TODAY_ROW_COUNT = 6;

function renderJobs(jobs: Job[], rowCount: number): ReactElement[] {
  return jobs.slice(0, rowCount).map((job) => <JobRow key={job.id} job={job} variant="plain" />);
}

function renderEstimates(estimates: Estimate[]): ReactElement[] {
  return estimates
    .slice(0, SECTION_ROW_COUNT)
    .map((estimate) => <EstimateRow key={estimate.id} estimate={estimate} variant="plain" />);
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const { timeZone } = useMembership().shop;
  const canManage = usePermission('job:manage');
  const jobs = useActiveRecords('jobs');
  const estimates = useActiveRecords('estimates');
  // During the first download, a figure or an empty section would be a false one.
  const isLoading = useSyncState(({ download }) => download !== null);
  const agenda = useMemo(() => getAgenda(jobs, today, timeZone), [jobs, today, timeZone]);
  const { replied, awaitingReply } = useMemo(
    () => getOpenEstimates(estimates, today),
    [estimates, today],
  );
  const openJobs = (view: 'today' | 'upcoming'): void =>
    navigate('Tabs', { screen: 'JobsTab', params: { view } });

  return (
    <Screen
      title={t('title')}
      subtitle={format.date(today, 'long')}
      hasLargeTitle
      background={<GradientBackground />}
      headerActions={<ShopChip />}
      onRefresh={refresh}
    >
      <SetupChecklist />
      <Stack>
        <WorkStats agenda={agenda} isLoading={isLoading} />
        {canManage && <MoneyStats awaitingReply={awaitingReply} isLoading={isLoading} />}
        <QuickActions />
      </Stack>
      <DashboardSection
        title={t('replies.title')}
        rows={renderEstimates(replied)}
        onSeeAll={() => navigate('Estimates', {})}
      />
      <DashboardSection
        title={t('today.title')}
        rows={renderJobs(agenda.todayJobs, TODAY_ROW_COUNT)}
        onSeeAll={() => openJobs('today')}
        isLoading={isLoading}
        emptyState={{
          icon: CalendarCheck,
          title: t('today.empty'),
          message: canManage ? t('today.emptyMessage') : t('today.emptyDetailerMessage'),
          action: canManage
            ? {
                label: t('today.book'),
                variant: 'secondary',
                onPress: () => navigate('JobCreate', {}),
              }
            : undefined,
        }}
      />
      {canManage && <DueVehiclesRow />}
      <DashboardSection
        title={t('upcoming.title')}
        rows={renderJobs(agenda.upcomingJobs, SECTION_ROW_COUNT)}
        onSeeAll={() => openJobs('upcoming')}
        isLoading={isLoading}
        emptyState={{ icon: CalendarDays, title: t('upcoming.empty') }}
      />
      {canManage && (
        <DashboardSection
          title={t('estimates.title')}
          rows={renderEstimates(awaitingReply)}
          onSeeAll={() => navigate('Estimates', { status: 'sent' })}
          isLoading={isLoading}
          emptyState={{
            icon: FileText,
            title: t('estimates.empty'),
            action: {
              label: t('estimates.create'),
              variant: 'secondary',
              onPress: () => navigate('EstimateEdit', {}),
            },
          }}
        />
      )}
    </Screen>
  );
}
