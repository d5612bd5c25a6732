import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';

export function MissingJobScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <MissingRecordScreen
      title={t('job')}
      isLoading={isLoading}
      missingTitle={t('detail.missingTitle')}
      missingMessage={t('detail.missingMessage')}
    />
  );
}
