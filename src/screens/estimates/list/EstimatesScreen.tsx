import FileText from 'lucide-react-native/icons/file-text';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ESTIMATE_STATUSES } from '@domain/estimates';
import type { Estimate } from '@/backend/types';
import { ChipRow } from '@/components/common/ChipRow';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useIsLoading } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { useDocumentSearch } from '@/screens/shared/useDocumentSearch';
import { EstimateRow } from '../EstimateRow';
import { ESTIMATE_GROUPS, getEstimateGroup } from './estimateList.view';
import { countEstimates, listEstimates } from './estimateQueries';
import { useEstimateQuery } from './useEstimateQuery';

const FILTERS = ['all', ...ESTIMATE_STATUSES] as const;
const PAGE_SIZE = 30;

export function EstimatesScreen(): ReactElement {
  const { t } = useTranslation(['estimates', 'common']);
  const navigation = useAppNavigation();
  const params = useRouteParams<'Estimates'>();
  const refresh = useRefresh();
  const today = useToday();
  const isDownloading = useIsLoading('estimates');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(params.status ?? 'all');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = useDocumentSearch(query);
  const status = filter === 'all' ? undefined : filter;
  const estimates = useEstimateQuery(
    useCallback(
      (history) => listEstimates(history, { search, status }, limit),
      [search, status, limit],
    ),
  );
  // The counts read every estimate's index entry, so the rows do not wait for them.
  const counts = useEstimateQuery(
    useCallback((history) => countEstimates(history, search), [search]),
  );

  const hasEstimates = counts?.all !== 0;
  const createAction = { label: t('new'), onPress: () => navigation.navigate('EstimateEdit', {}) };
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: value === 'all' ? t('list.all') : t(`common:status.${value}`),
    count: counts?.[value],
  }));
  const items = ESTIMATE_GROUPS.flatMap((group) => {
    const members =
      estimates?.filter((estimate) => getEstimateGroup(estimate, today) === group) ?? [];
    return members.length > 0 ? [{ sectionTitle: t(`list.groups.${group}`) }, ...members] : [];
  });

  return (
    <ListScreen<Estimate>
      title={t('list.title')}
      subtitle={counts && t(search ? 'list.matchCount' : 'list.count', { count: counts.all })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      search={{ value: query, onChangeText: setQuery, placeholder: t('list.search') }}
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
      isLoading={!estimates || (isDownloading && estimates.length === 0)}
      onEndReached={() => estimates?.length === limit && setLimit(limit + PAGE_SIZE)}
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
