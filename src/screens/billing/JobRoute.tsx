import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';

interface JobRouteProps {
  /** Shown while the job loads, or if it is gone. */
  title: string;
  content: ComponentType<{ job: Job }>;
}

/** Renders `content` with the job that the route's `jobId` names, which may be a closed one. */
export function JobRoute({ title, content: Content }: JobRouteProps): ReactElement {
  const { t } = useTranslation('billing');
  const navigation = useAppNavigation();
  const { jobId } = useRouteParams<'JobDetail'>();
  const { record: job, isLoading } = useHistoryRecord('jobs', jobId);
  if (job) return <Content job={job} />;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading ? <ListSkeleton /> : <EmptyState title={t('job.notFound')} tone="neutral" />}
    </Screen>
  );
}
