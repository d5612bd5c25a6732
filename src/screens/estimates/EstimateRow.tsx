import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEstimateClosed } from '@domain/estimates';
import { calculateTotals } from '@domain/totals';
import { getVehicleTitle } from '@domain/vehicles';
import type { Estimate } from '@/backend/types';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useRecord } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { EstimateStatusPill } from './EstimateStatusPill';

interface EstimateRowProps {
  estimate: Estimate;
  variant?: 'card' | 'plain';
  /** Titles the row with the vehicle, for a list of one client's estimates. */
  isClientHidden?: boolean;
}

/** Opens the estimate when pressed. */
export function EstimateRow({ estimate, variant, isClientHidden }: EstimateRowProps): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const navigation = useAppNavigation();
  const clientName = useRecord('clients', estimate.clientId)?.name ?? '';
  const vehicle = useRecord('vehicles', estimate.vehicleId);

  const vehicleTitle = vehicle ? getVehicleTitle(vehicle) : '';
  const number = estimate.number === null ? t('notSynced') : `#${estimate.number}`;
  const replyNote = isEstimateClosed(estimate) ? undefined : estimate.clientReply?.note;
  const identity = isClientHidden
    ? {
        title: vehicleTitle,
        subtitle: joinDetails([number, format.date(estimate.createdAt)]),
      }
    : { avatarName: clientName, title: clientName, subtitle: joinDetails([number, vehicleTitle]) };

  return (
    <ListRow
      {...identity}
      variant={variant}
      figure={format.money(calculateTotals(estimate, format.settings.currency).total)}
      pill={<EstimateStatusPill estimate={estimate} />}
      footer={
        replyNote ? (
          <Text variant="secondary" color="body" numberOfLines={2}>
            {t('reply.quote', { note: replyNote })}
          </Text>
        ) : null
      }
      onPress={() => navigation.navigate('EstimateDetail', { estimateId: estimate.id })}
    />
  );
}
