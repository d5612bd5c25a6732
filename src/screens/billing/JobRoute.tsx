import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';

interface JobRouteProps {
  /** Shown while the job loads, or if it is gone. */
  title: string;
  content: ComponentType<{ job: Job }>;
}

/** Renders `content` with the job that the route's `jobId` names, which may be a closed one. */
export function JobRoute({ title, content: Content }: JobRouteProps): ReactElement {
  const { t } = useTranslation('billing');
  const { jobId } = useRouteParams<'JobDetail'>();
  const { record: job, isLoading } = useHistoryRecord('jobs', jobId);
  if (job) return <Content job={job} />;
  return (
    <MissingRecordScreen title={title} isLoading={isLoading} missingTitle={t('job.notFound')} />
  );
}
