import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';

export function MissingEstimateScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('estimates');
  return (
    <MissingRecordScreen
      title={t('unnumberedTitle')}
      isLoading={isLoading}
      missingTitle={t('missing.title')}
      missingMessage={t('missing.message')}
    />
  );
}
