import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Heads a form whose action cannot be queued. */
export function ConnectionNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  return useIsOffline() ? (
    <Banner tone="warning" icon={WifiOff} message={message ?? t('needsConnection')} />
  ) : null;
}
