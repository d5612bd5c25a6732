import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface DeliveryBannerProps {
  estimate: Estimate;
  sendError: string | null;
}

/** Says why the estimate was not emailed, or why a draft cannot be. */
export function DeliveryBanner({ estimate, sendError }: DeliveryBannerProps): ReactElement | null {
  const { t } = useTranslation('estimates');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const client = useRecord('clients', estimate.clientId);
  const isDraft = estimate.status === 'draft';

  if (sendError) {
    const title = t(isDraft ? 'send.failedDraft' : 'send.failed');
    return <Banner tone="danger" title={title} message={sendError} />;
  }
  if (!isDraft || !client || client.archivedAt) return null;
  if (!client.email) {
    const editClient = (): void => navigation.navigate('ClientEdit', { clientId: client.id });
    const action = { label: t('send.addEmail'), onPress: editClient };
    return <Banner message={t('send.noEmail')} action={action} />;
  }
  return isOffline ? <Banner icon={WifiOff} message={t('send.offline')} /> : null;
}
