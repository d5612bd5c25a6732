import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ProductNotFoundScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('detail.title')} onBack={navigation.goBack}>
      <EmptyState
        icon={PackageX}
        tone="neutral"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
      />
    </Screen>
  );
}
