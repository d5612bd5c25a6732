import History from 'lucide-react-native/icons/history';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/layout/Screen';
import { ListScreen } from '@/components/list/ListScreen';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { VisitRow } from './VisitRow';
import type { Visit } from './visits.model';

interface VisitListProps extends Pick<
  ScreenProps,
  'title' | 'subtitle' | 'headerActions' | 'footer'
> {
  /** Undefined while it loads. */
  visits: readonly Visit[] | undefined;
  hasVehicleTitles: boolean;
  listHeader?: ReactNode;
  listFooter?: ReactNode;
}

export function VisitList({
  visits,
  hasVehicleTitles,
  ...listProps
}: VisitListProps): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  return (
    <ListScreen
      {...listProps}
      onBack={navigation.goBack}
      onRefresh={refresh}
      items={visits ?? []}
      isLoading={!visits}
      getKey={(visit) => visit.id}
      renderItem={(visit) => <VisitRow visit={visit} hasVehicleTitle={hasVehicleTitles} />}
      emptyState={{
        icon: History,
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
        isCompact: true,
      }}
    />
  );
}
