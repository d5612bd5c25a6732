import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Stands in for a detail screen while its record loads, or when the phone does not have it. */
export function MissingRecordScreen({ kind }: { kind: 'client' | 'vehicle' }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const isLoading = useIsLoading(`${kind}s`);
  return (
    <Screen title={t(`${kind}.label`)} onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState icon={SearchX} tone="neutral" title={t(`${kind}.missing`)} />
      )}
    </Screen>
  );
}
