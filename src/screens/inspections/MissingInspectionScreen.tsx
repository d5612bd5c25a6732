import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function MissingInspectionScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('inspections');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState icon={SearchX} tone="neutral" title={t('missingJob')} />
      )}
    </Screen>
  );
}
