import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DueStatus } from '@domain/serviceReminders';
import { getVehicleTitle } from '@domain/vehicles';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { useMembership } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import type { DueVehicle } from './dueVehicles.model';

const DUE_TONES: Record<DueStatus, Tone> = { due: 'warning', upcoming: 'info', lapsed: 'neutral' };

export function DueVehicleCard({ dueVehicle }: { dueVehicle: DueVehicle }): ReactElement {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { spacing } = useTheme();
  const { links } = useDevice();
  const { shop } = useMembership();
  const { client, vehicle, services, overdueDays, status, lastServiceDate } = dueVehicle;
  const { phone, email } = client;
  const words = {
    name: client.name,
    shop: shop.name,
    vehicle: getVehicleTitle(vehicle),
    services: services.map((service) => service.name).join(', '),
    date: format.date(lastServiceDate),
  };

  function describeDueDate(): string {
    if (overdueDays === 0) return t('due.dueToday');
    return t(overdueDays > 0 ? 'due.overdue' : 'due.dueIn', { count: Math.abs(overdueDays) });
  }

  function showMessageError(): void {
    showToast(t('due.messageFailed'), 'error');
  }

  function bookJob(): void {
    const serviceItemIds = services.map((service) => service.id);
    navigation.navigate('JobCreate', {
      clientId: client.id,
      vehicleId: vehicle.id,
      serviceItemIds,
    });
  }

  return (
    <Card padding="none" gap="none">
      <ListRow
        variant="plain"
        avatarName={client.name}
        title={client.name}
        subtitle={words.vehicle}
        pill={<Pill label={describeDueDate()} tone={DUE_TONES[status]} />}
        onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      />
      <Divider />
      <Row gap="xs" style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}>
        <Stack flex={1} gap="none">
          <Text variant="secondaryStrong" color="heading">
            {words.services}
          </Text>
          <Text variant="secondary">{t('due.lastDone', words)}</Text>
        </Stack>
        {phone ? (
          <IconButton
            variant="tinted"
            icon={MessageSquare}
            label={t('due.textLabel', words)}
            onPress={() =>
              links.composeTextMessage(phone, t('due.message', words)).catch(showMessageError)
            }
          />
        ) : null}
        {email && !phone ? (
          <IconButton
            variant="tinted"
            icon={Mail}
            label={t('due.emailLabel', words)}
            onPress={() =>
              links
                .composeEmail(email, t('due.subject', words), t('due.message', words))
                .catch(showMessageError)
            }
          />
        ) : null}
        <Button
          variant="secondary"
          size="small"
          label={t('due.book')}
          accessibilityLabel={t('due.bookLabel', words)}
          onPress={bookJob}
        />
      </Row>
    </Card>
  );
}
