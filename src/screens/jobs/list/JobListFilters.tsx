import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen, type JobStatus } from '@domain/jobs';
import { ChipRow } from '@/components/common/ChipRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useToday } from '@/hooks/useToday';
import type { JobList } from './useJobList';
import { WeekStrip } from './WeekStrip';

interface JobListFiltersProps {
  list: JobList;
  status: JobStatus;
  onStatusChange: (status: JobStatus) => void;
  date: string | null;
  onDateChange: (date: string | null) => void;
}

export function JobListFilters({
  list,
  status,
  onStatusChange,
  date,
  onDateChange,
}: JobListFiltersProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const today = useToday();
  const isHistory = !isJobOpen({ status });
  return (
    <>
      <SegmentedControl<JobStatus>
        label={t('list.tabs')}
        options={[
          { value: 'scheduled', label: t('list.upcoming'), count: list.scheduledCount },
          { value: 'in_progress', label: t('common:status.in_progress'), count: list.startedCount },
          { value: 'completed', label: t('common:status.completed') },
        ]}
        value={isHistory ? 'completed' : status}
        onChange={onStatusChange}
      />
      {status === 'scheduled' && (
        <WeekStrip
          today={today}
          getJobCount={list.getJobCount}
          selectedDate={date}
          onSelect={onDateChange}
        />
      )}
      {isHistory && (
        <ChipRow<JobStatus>
          label={t('list.history')}
          options={[
            { value: 'completed', label: t('list.finished') },
            { value: 'cancelled', label: t('common:status.cancelled') },
          ]}
          value={status}
          onChange={onStatusChange}
        />
      )}
    </>
  );
}
