import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsLoading } from '@/hooks/useReplica';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';

export function MissingProductScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const isLoading = useIsLoading('products');
  return (
    <MissingRecordScreen
      title={t('detail.title')}
      isLoading={isLoading}
      missingTitle={t('detail.missingTitle')}
      missingMessage={t('detail.missingMessage')}
    />
  );
}
