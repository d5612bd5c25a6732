import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Says what the offline banner means for an action that cannot be queued. */
export function ConnectionNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  return useIsOffline() ? <Banner message={message ?? t('needsConnection')} /> : null;
}
