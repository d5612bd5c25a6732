import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { ListScreen } from '@/components/list/ListScreen';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { JobActionSheet } from './JobActionSheet';
import { JobRow } from './JobRow';
import { JobListFilters } from './list/JobListFilters';
import { useJobCriteria } from './list/useJobCriteria';
import { useJobList } from './list/useJobList';
import { useJobSearch } from './list/useJobSearch';

export function JobsScreen(): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const canManage = usePermission('job:manage');
  const [criteria, changeCriteria] = useJobCriteria();
  const { query, status, date } = criteria;
  const list = useJobList(status, date);
  const search = useJobSearch(query);
  const [menuJob, setMenuJob] = useState<Job | null>(null);

  const bookAction = {
    icon: Plus,
    label: t('list.book'),
    onPress: () => navigation.navigate('JobCreate', { date: date ?? undefined }),
  };

  function getEmptyState(): EmptyStateProps {
    const isUpcoming = status === 'scheduled';
    const key = isUpcoming && !canManage ? 'assigned' : status;
    return {
      icon: ClipboardList,
      title: date
        ? t('empty.day.title', { date: format.date(date, 'weekdayAndDate') })
        : t(`empty.${key}.title`),
      message: t(date ? 'empty.day.message' : `empty.${key}.message`),
      action: isUpcoming && canManage ? bookAction : undefined,
    };
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={joinDetails([
        format.date(today, 'weekdayAndDate'),
        list.counts && t('list.todayCount', { count: list.counts.today }),
      ])}
      search={{
        value: query,
        onChangeText: (text) => changeCriteria({ query: text }),
        placeholder: t('list.search'),
      }}
      listHeader={
        !search && <JobListFilters list={list} criteria={criteria} onChange={changeCriteria} />
      }
      items={search?.jobs ?? list.entries}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <JobRow
          job={job}
          isTimeOnly={!search && list.isUnderDayHeading(job)}
          onLongPress={canManage ? () => setMenuJob(job) : undefined}
        />
      )}
      emptyState={getEmptyState()}
      isLoading={(search ?? list).isLoading}
      onEndReached={(search ?? list).loadMore}
      isLoadingMore={!search && list.hasMore}
      onRefresh={refresh}
      fab={canManage ? bookAction : undefined}
    >
      <JobActionSheet job={menuJob} onClose={() => setMenuJob(null)} />
    </ListScreen>
  );
}
