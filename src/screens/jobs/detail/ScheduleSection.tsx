import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobDurationMin, isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { DetailRow } from '@/components/common/DetailRow';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getMemberName } from '../job.view';
import { OverlapWarning } from '../schedule/OverlapWarning';
import { RescheduleSheet } from '../schedule/RescheduleSheet';
import { formatTimeRange } from '../schedule/schedule.model';
import { AddToCalendarButton } from './AddToCalendarButton';

const EVENT_FIELDS = ['startedAt', 'completedAt', 'cancelledAt'] as const;

export function ScheduleSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const assignee = useRecord('members', job.assigneeId);
  const canEdit = usePermission('job:manage') && isJobOpen(job);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const editAction = {
    label: t('common:actions.edit'),
    accessibilityLabel: t('schedule.edit'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <SectionCard
      icon={CalendarClock}
      title={t('schedule.title')}
      action={canEdit ? editAction : undefined}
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
            durationMin={calculateJobDurationMin(job)}
          />
          {canEdit && !job.assigneeId && (
            <Button
              variant="secondary"
              icon={UserPlus}
              label={t('schedule.assign')}
              onPress={editAction.onPress}
            />
          )}
          <AddToCalendarButton job={job} />
        </>
      )}
      {isSheetOpen && <RescheduleSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </SectionCard>
  );
}
