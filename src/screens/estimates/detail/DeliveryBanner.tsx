import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Estimate } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { useRecord } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';

interface DeliveryBannerProps {
  estimate: Estimate;
  sendError: string | null;
}

/** Says why the estimate was not emailed, or why a draft cannot be. */
export function DeliveryBanner({ estimate, sendError }: DeliveryBannerProps): ReactElement | null {
  const { t } = useTranslation('estimates');
  const navigation = useAppNavigation();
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
  return <ConnectionNotice message={t('send.offline')} />;
}
