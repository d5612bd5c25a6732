import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest, type ApiRequest } from '@/backend/request';
import { Banner } from '@/components/common/Banner';
import { ListScreen } from '@/components/list/ListScreen';
import { useNow } from '@/hooks/useNow';
import { useServerPages } from '@/hooks/useServerPages';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { groupByDay, type Activity } from './activity.view';
import { ActivityRow } from './ActivityRow';

function createPageRequest(
  cursor?: string,
): ApiRequest<{ items: Activity[]; nextCursor: string | null }> {
  return createRequest('get', '/activity', { query: { cursor } });
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useNow();
  const pages = useServerPages('activity', createPageRequest);
  const { errorMessage } = pages;
  const retryAction = { label: t('common:actions.retry'), onPress: pages.loadMore };
  return (
    <ListScreen<Activity>
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      onRefresh={pages.refresh}
      isLoading={pages.isLoading}
      isLoadingMore={pages.isLoadingMore}
      onEndReached={pages.loadMore}
      items={groupByDay(pages.items, format, now)}
      getKey={(activity) => activity.id}
      renderItem={(activity) => <ActivityRow activity={activity} />}
      emptyState={
        errorMessage
          ? { title: t('failedTitle'), message: errorMessage, onRetry: pages.refresh }
          : { icon: Rss, title: t('emptyTitle'), message: t('emptyMessage') }
      }
      listFooter={
        errorMessage && pages.hasMore ? (
          <Banner tone="warning" message={errorMessage} action={retryAction} />
        ) : null
      }
    />
  );
}
