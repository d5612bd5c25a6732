import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryRecord } from '@/hooks/useHistory';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';

/** Stands in for a job that is not in the replica, and loads it from SQLite if it is closed. */
export function MissingJobScreen({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const { isLoading } = useHistoryRecord('jobs', jobId);
  return (
    <MissingRecordScreen
      title={t('job')}
      isLoading={isLoading}
      missingTitle={t('detail.missingTitle')}
      missingMessage={t('detail.missingMessage')}
    />
  );
}
