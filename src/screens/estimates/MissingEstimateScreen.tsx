import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Stands in for a screen whose estimate is still loading or has been deleted. */
export function MissingEstimateScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('estimates');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('unnumberedTitle')} onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          icon={FileX}
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      )}
    </Screen>
  );
}
