import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/common/StatusPill';
import { useMembership } from '@/hooks/useMembership';
import { useToday } from '@/hooks/useToday';
import { isJobOverdue } from './schedule/schedule.model';

export function JobStatusPill({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const isOverdue = isJobOverdue(job, useToday(), useMembership().shop.timeZone);
  return isOverdue ? (
    <Pill label={t('overdue')} tone="danger" />
  ) : (
    <StatusPill status={job.status} />
  );
}
