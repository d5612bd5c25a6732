import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest, type ApiRequest } from '@/backend/request';
import { useNow } from '@/hooks/useNow';
import { useServerPages } from '@/hooks/useServerPages';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ServerListScreen } from '@/screens/shared/ServerListScreen';
import { groupByDay, type Activity } from './activity.view';
import { ActivityRow } from './ActivityRow';

function createPageRequest(
  cursor?: string,
): ApiRequest<{ items: Activity[]; nextCursor: string | null }> {
  return createRequest('get', '/activity', { query: { cursor } });
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const navigation = useAppNavigation();
  const format = useFormat();
  const now = useNow();
  const pages = useServerPages('activity', createPageRequest);
  const { errorMessage } = pages;
  return (
    <ServerListScreen<Activity>
      title={t('title')}
      subtitle={t('subtitle')}
      onBack={navigation.goBack}
      pages={pages}
      items={groupByDay(pages.items, format, now)}
      getKey={(activity) => activity.id}
      renderItem={(activity) => <ActivityRow activity={activity} />}
      emptyState={
        errorMessage
          ? { title: t('failedTitle'), message: errorMessage, onRetry: pages.refresh }
          : { icon: Rss, title: t('emptyTitle'), message: t('emptyMessage') }
      }
    />
  );
}
