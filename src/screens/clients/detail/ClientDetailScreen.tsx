import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading, useRecord } from '@/hooks/useReplica';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { EraseClientButton } from '@/screens/account/EraseClientButton';
import { ClientBalanceSection } from '@/screens/billing/ClientBalanceSection';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';
import { DeleteRecordButton } from '../DeleteRecordButton';
import { useVisits } from '../history/useVisits';
import { VisitStats } from '../history/VisitStats';
import { NewWorkButtons } from '../NewWorkButtons';
import { ClientProfile } from './ClientProfile';
import { ContactSection } from './ContactSection';
import { EstimatesSection } from './EstimatesSection';
import { HistorySection } from './HistorySection';
import { UpcomingJobsSection } from './UpcomingJobsSection';
import { VehiclesSection } from './VehiclesSection';

function ClientDetail({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const clientId = client.id;
  const visits = useVisits(clientId);
  const vehicles = useActiveRecords('vehicles').filter((vehicle) => vehicle.clientId === clientId);
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const isActive = client.archivedAt === null;

  return (
    <Screen
      title={t('client.label')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      headerActions={
        isActive && (
          <IconButton
            icon={Pencil}
            label={t('client.edit')}
            onPress={() => navigation.navigate('ClientEdit', { clientId })}
          />
        )
      }
      footer={isActive && <NewWorkButtons clientId={clientId} vehicleId={onlyVehicle?.id} />}
    >
      {!isActive && <Banner tone="neutral" message={t('client.deletedNotice')} />}
      <ClientProfile client={client} />
      <VisitStats visits={visits} />
      {client.preferences ? (
        <SectionCard title={t('client.preferences')} icon={Sparkles}>
          <Text color="heading">{client.preferences}</Text>
        </SectionCard>
      ) : null}
      {isActive && <VehiclesSection clientId={clientId} vehicles={vehicles} />}
      <UpcomingJobsSection clientId={clientId} />
      <ClientBalanceSection client={client} />
      <EstimatesSection clientId={clientId} />
      <HistorySection clientId={clientId} visits={visits} />
      <ContactSection client={client} />
      {isActive && <DeleteRecordButton kind="client" id={clientId} name={client.name} />}
      <EraseClientButton client={client} />
    </Screen>
  );
}

export function ClientDetailScreen(): ReactElement {
  const { t } = useTranslation('clients');
  const isLoading = useIsLoading('clients');
  const client = useRecord('clients', useRouteParams<'ClientDetail'>().clientId);
  if (client) return <ClientDetail key={client.id} client={client} />;
  return (
    <MissingRecordScreen
      title={t('client.label')}
      isLoading={isLoading}
      missingTitle={t('client.missing')}
    />
  );
}
