import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehicleTitle } from '@domain/vehicles';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/showToast';
import { useDevice } from '@/device/DeviceContext';
import { useMembership } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import { formatServiceNames, type DueVehicle } from './dueVehicles.model';

/** Opens a written reminder as a text, or as an email when the client has no phone number. */
export function ReminderButton({ dueVehicle }: { dueVehicle: DueVehicle }): ReactElement | null {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { links } = useDevice();
  const { shop } = useMembership();
  const { name, phone, email } = dueVehicle.client;
  const services = formatServiceNames(dueVehicle);
  const message = t('due.message', {
    name,
    services,
    shop: shop.name,
    vehicle: getVehicleTitle(dueVehicle.vehicle),
    date: format.date(dueVehicle.lastServiceDate),
  });
  const showError = (): void => showToast(t('due.messageFailed'), 'error');

  if (phone) {
    return (
      <IconButton
        variant="tinted"
        icon={MessageSquare}
        label={t('due.textLabel', { name })}
        onPress={() => links.composeTextMessage(phone, message).catch(showError)}
      />
    );
  }
  if (!email) return null;
  const subject = t('due.subject', { services });
  return (
    <IconButton
      variant="tinted"
      icon={Mail}
      label={t('due.emailLabel', { name })}
      onPress={() => links.composeEmail(email, subject, message).catch(showError)}
    />
  );
}
