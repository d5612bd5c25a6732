import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobDurationMin, isJobOpen } from '@domain/jobs';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { usePermission } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getChangedFields } from '@/sync/changedFields';
import { getMemberName } from '../job.view';
import { OverlapWarning } from '../schedule/OverlapWarning';
import { formatTimeRange, type Schedule } from '../schedule/schedule.model';
import { ScheduleSheet } from '../ScheduleSheet';
import { AddToCalendarButton } from './AddToCalendarButton';

const EVENT_FIELDS = ['startedAt', 'completedAt', 'cancelledAt'] as const;

export function ScheduleSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const mutate = useMutate();
  const assignee = useRecord('members', job.assigneeId);
  const canEdit = usePermission('job:manage') && isJobOpen(job);
  // The job as it was when the sheet opened, so that only the user's own changes are sent.
  const [editedJob, setEditedJob] = useState<Job | null>(null);
  const durationMin = calculateJobDurationMin(job);

  async function saveSchedule(schedule: Schedule): Promise<void> {
    const changes = getChangedFields(editedJob ?? job, schedule);
    if (Object.keys(changes).length === 0) return;
    if (await mutate('updateJob', { id: job.id, changes })) showToast(t('schedule.saved'));
  }

  const label = t(job.assigneeId ? 'schedule.reschedule' : 'schedule.assign');
  return (
    <SectionCard
      icon={CalendarClock}
      title={t('schedule.title')}
      action={canEdit ? { label, onPress: () => setEditedJob(job) } : undefined}
    >
      <Stack gap="sm">
        <DetailRow
          label={t('schedule.date')}
          value={format.date(job.scheduledAt, 'weekdayAndYear')}
        />
        <DetailRow label={t('schedule.time')} value={formatTimeRange(job, format)} />
        <DetailRow
          label={t('schedule.detailer')}
          value={job.assigneeId ? getMemberName(assignee) : t('unassigned')}
        />
        {EVENT_FIELDS.map((field) => {
          const instant = job[field];
          return (
            instant && (
              <DetailRow
                key={field}
                label={t(`schedule.${field}`)}
                value={format.dateTime(instant)}
              />
            )
          );
        })}
      </Stack>
      {isJobOpen(job) && (
        <>
          <OverlapWarning
            jobId={job.id}
            scheduledAt={job.scheduledAt}
            assigneeId={job.assigneeId}
            durationMin={durationMin}
          />
          <AddToCalendarButton job={job} />
        </>
      )}
      <ScheduleSheet
        isOpen={editedJob !== null}
        onClose={() => setEditedJob(null)}
        title={t('schedule.title')}
        subtitle={getVehicleTitle(job.vehicle)}
        confirmLabel={t('common:actions.save')}
        durationMin={durationMin}
        job={job}
        onConfirm={saveSchedule}
      />
    </SectionCard>
  );
}
