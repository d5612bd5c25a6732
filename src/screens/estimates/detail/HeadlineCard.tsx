import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEstimateClosed, isPastValidity } from '@domain/estimates';
import { calculateTotals } from '@domain/totals';
import { getVehicleTitle } from '@domain/vehicles';
import type { Estimate } from '@/backend/types';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import { useIsPending, useRecord } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { HeadlineAmount } from '@/screens/shared/HeadlineAmount';
import { EstimateStatusPill } from '../EstimateStatusPill';

export function HeadlineCard({ estimate }: { estimate: Estimate }): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { shop } = useMembership();
  const today = useToday();
  const client = useRecord('clients', estimate.clientId);
  const vehicle = useRecord('vehicles', estimate.vehicleId);
  const isPending = useIsPending(estimate.id);

  const sizeName = shop.vehicleSizes.find(({ id }) => id === vehicle?.sizeId)?.name;
  const validityKey = isPastValidity(estimate, today) ? 'detail.expiredOn' : 'detail.validUntil';
  const dates = [
    estimate.sentAt
      ? t('detail.sentOn', { date: format.date(estimate.sentAt) })
      : t('detail.createdOn', { date: format.date(estimate.createdAt) }),
    !isEstimateClosed(estimate) && t(validityKey, { date: format.date(estimate.validUntil) }),
  ];

  return (
    <Card padding="none" gap="none">
      <Stack padding="lg" gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <HeadlineAmount amount={format.money(calculateTotals(estimate, shop.currency).total)} />
          <Row gap="sm" wrap>
            {isPending && <Pill label={t('notSynced')} tone="warning" />}
            <EstimateStatusPill estimate={estimate} />
          </Row>
        </Row>
        <Text variant="secondary">{joinDetails(dates)}</Text>
      </Stack>
      <Divider />
      {client && vehicle && (
        <ListRow
          variant="plain"
          avatarName={client.name}
          title={client.name}
          subtitle={joinDetails([getVehicleTitle(vehicle), sizeName])}
          hasChevron
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        />
      )}
    </Card>
  );
}
