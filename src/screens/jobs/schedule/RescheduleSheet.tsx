import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobDurationMin } from '@domain/jobs';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useMutate } from '@/hooks/useMutate';
import { getChangedFields } from '@/sync/changedFields';
import { ScheduleSheet } from '../ScheduleSheet';
import type { Schedule } from './schedule.model';

/** Changes a job's time or its detailer. Open while mounted. */
export function RescheduleSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const mutate = useMutate();
  const [original] = useState(job);

  async function saveSchedule(schedule: Schedule): Promise<void> {
    const changes = getChangedFields(original, schedule);
    if (Object.keys(changes).length === 0) return;
    if (await mutate('updateJob', { id: job.id, changes })) showToast(t('schedule.saved'));
  }

  return (
    <ScheduleSheet
      isOpen
      onClose={onClose}
      title={t('schedule.title')}
      subtitle={getVehicleTitle(job.vehicle)}
      confirmLabel={t('common:actions.save')}
      durationMin={calculateJobDurationMin(job)}
      job={original}
      onConfirm={saveSchedule}
    />
  );
}
