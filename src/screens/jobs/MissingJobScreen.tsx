import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Stands in for a job that is still loading from SQLite, or that is not on the phone. */
export function MissingJobScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('job')} onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      )}
    </Screen>
  );
}
