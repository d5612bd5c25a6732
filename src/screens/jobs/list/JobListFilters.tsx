import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen, type JobStatus } from '@domain/jobs';
import { ChipRow } from '@/components/common/ChipRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { JobCriteria } from './useJobCriteria';
import type { JobList } from './useJobList';
import { WeekStrip } from './WeekStrip';

interface JobListFiltersProps {
  list: JobList;
  criteria: JobCriteria;
  onChange: (changes: Partial<JobCriteria>) => void;
}

export function JobListFilters({ list, criteria, onChange }: JobListFiltersProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const { status } = criteria;
  const changeStatus = (nextStatus: JobStatus): void => onChange({ status: nextStatus });
  const isHistory = !isJobOpen({ status });
  return (
    <>
      <SegmentedControl<JobStatus>
        label={t('list.tabs')}
        options={[
          { value: 'scheduled', label: t('list.upcoming'), count: list.counts?.scheduled },
          {
            value: 'in_progress',
            label: t('common:status.in_progress'),
            count: list.counts?.started,
          },
          { value: 'completed', label: t('common:status.completed') },
        ]}
        value={isHistory ? 'completed' : status}
        onChange={changeStatus}
      />
      {status === 'scheduled' && (
        <WeekStrip criteria={criteria} onChange={onChange} getJobCount={list.getJobCount} />
      )}
      {isHistory && (
        <ChipRow<JobStatus>
          label={t('list.history')}
          options={[
            { value: 'completed', label: t('list.finished') },
            { value: 'cancelled', label: t('common:status.cancelled') },
          ]}
          value={status}
          onChange={changeStatus}
        />
      )}
    </>
  );
}
