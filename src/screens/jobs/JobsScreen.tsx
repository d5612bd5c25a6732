import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStatus } from '@domain/jobs';
import { ChipRow } from '@/components/common/ChipRow';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ListScreen } from '@/components/list/ListScreen';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { JobRow } from './JobRow';
import { useJobList } from './list/useJobList';
import { WeekStrip } from './list/WeekStrip';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const canBook = usePermission('job:manage');
  const [status, setStatus] = useState<JobStatus>('scheduled');
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const date = status === 'scheduled' ? selectedDate : null;
  const list = useJobList(status, date);
  const isHistory = status === 'completed' || status === 'cancelled';

  const bookAction = {
    icon: Plus,
    label: t('list.book'),
    onPress: () => navigation.navigate('JobCreate', { date: date ?? undefined }),
  };

  function getEmptyState(): EmptyStateProps {
    const isUpcoming = status === 'scheduled';
    const key = isUpcoming && !canBook ? 'assigned' : status;
    return {
      icon: ClipboardList,
      title: date
        ? t('empty.day.title', { date: format.date(date, 'weekdayAndDate') })
        : t(`empty.${key}.title`),
      message: t(date ? 'empty.day.message' : `empty.${key}.message`),
      action: isUpcoming && canBook ? bookAction : undefined,
    };
  }

  const listHeader = (
    <>
      <SegmentedControl<JobStatus>
        label={t('list.tabs')}
        options={[
          { value: 'scheduled', label: t('list.upcoming'), count: list.scheduledCount },
          { value: 'in_progress', label: t('common:status.in_progress'), count: list.startedCount },
          { value: 'completed', label: t('common:status.completed') },
        ]}
        value={isHistory ? 'completed' : status}
        onChange={setStatus}
      />
      {status === 'scheduled' && (
        <WeekStrip
          today={today}
          getJobCount={list.getJobCount}
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
        />
      )}
      {isHistory && (
        <ChipRow<JobStatus>
          label={t('list.history')}
          options={[
            { value: 'completed', label: t('list.finished') },
            { value: 'cancelled', label: t('common:status.cancelled') },
          ]}
          value={status}
          onChange={setStatus}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('list.todayCount', {
        date: format.date(today, 'weekdayAndDate'),
        count: list.getJobCount(today),
      })}
      listHeader={listHeader}
      items={list.entries}
      getKey={(job) => job.id}
      renderItem={(job) => <JobRow job={job} isTimeOnly={list.isUnderDayHeading(job)} />}
      emptyState={getEmptyState()}
      isLoading={list.isLoading}
      onEndReached={list.loadMore}
      isLoadingMore={list.hasMore}
      onRefresh={refresh}
      fab={canBook ? bookAction : undefined}
    />
  );
}
