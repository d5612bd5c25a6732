import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ESTIMATE_STATUSES } from '@domain/estimates';
import type { Estimate } from '@/backend/types';
import { ChipRow } from '@/components/common/ChipRow';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { EstimateRow } from '../EstimateRow';
import {
  ESTIMATE_GROUPS,
  filterByStatus,
  getEstimateGroup,
  type StatusFilter,
} from './estimateList.view';
import { useEstimateList } from './useEstimateList';

const FILTERS = ['all', ...ESTIMATE_STATUSES] as const;

export function EstimatesScreen(): ReactElement {
  const { t } = useTranslation(['estimates', 'common']);
  const navigation = useAppNavigation();
  const params = useRouteParams<'Estimates'>();
  const refresh = useRefresh();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>(params.status ?? 'all');
  const { summaries, matches, estimates, isLoading, loadMore } = useEstimateList(query, filter);

  const hasEstimates = summaries.length > 0;
  const createAction = { label: t('new'), onPress: () => navigation.navigate('EstimateEdit', {}) };
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: value === 'all' ? t('list.all') : t(`common:status.${value}`),
    count: filterByStatus(matches, value).length,
  }));
  const items = ESTIMATE_GROUPS.flatMap((group) => {
    const members = estimates.filter((estimate) => getEstimateGroup(estimate) === group);
    return members.length > 0 ? [{ sectionTitle: t(`list.groups.${group}`) }, ...members] : [];
  });

  return (
    <ListScreen<Estimate>
      title={t('list.title')}
      subtitle={t('list.count', { count: summaries.length })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      search={
        hasEstimates
          ? { value: query, onChangeText: setQuery, placeholder: t('list.search') }
          : undefined
      }
      listHeader={
        hasEstimates && (
          <ChipRow
            label={t('list.status')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      items={items}
      getKey={(estimate) => estimate.id}
      renderItem={(estimate) => <EstimateRow estimate={estimate} />}
      isFiltered={hasEstimates && filter !== 'all'}
      isLoading={isLoading}
      onEndReached={loadMore}
      emptyState={{
        icon: FileText,
        title: t('list.emptyTitle'),
        message: t('list.emptyMessage'),
        action: createAction,
      }}
      fab={createAction}
    />
  );
}
