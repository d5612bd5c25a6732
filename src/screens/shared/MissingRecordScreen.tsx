import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface MissingRecordScreenProps {
  title: string;
  isLoading: boolean;
  missingTitle: string;
  missingMessage?: string;
}

/** Stands in for a screen while its record loads, or when the phone does not have the record. */
export function MissingRecordScreen({
  title,
  isLoading,
  missingTitle,
  missingMessage,
}: MissingRecordScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <EmptyState icon={SearchX} tone="neutral" title={missingTitle} message={missingMessage} />
      )}
    </Screen>
  );
}
