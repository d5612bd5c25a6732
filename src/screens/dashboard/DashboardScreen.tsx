import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen title={t('tabs.HomeTab')} hasLargeTitle>
      {null}
    </Screen>
  );
}
