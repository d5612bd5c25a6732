import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/hooks/useReplica';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { useVisits } from './useVisits';
import { VisitList } from './VisitList';

export function ClientHistoryScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const { clientId } = useRouteParams<'ClientHistory'>();
  const client = useRecord('clients', clientId);
  const visits = useVisits(clientId);
  return (
    <VisitList
      title={t('history.title')}
      subtitle={client?.name}
      visits={visits}
      hasVehicleTitles
    />
  );
}
