import type { EmptyStateProps } from '@/components/common/EmptyState';
import type { ServerPages } from '@/hooks/useServerPages';
import { i18n } from '@/i18n/i18n';

export function getHistoryEmptyState({
  errorMessage,
  refresh,
}: ServerPages<unknown>): EmptyStateProps {
  return errorMessage
    ? { title: i18n.t('inventory:history.failed'), message: errorMessage, onRetry: refresh }
    : {
        title: i18n.t('inventory:history.empty'),
        message: i18n.t('inventory:history.emptyMessage'),
      };
}
