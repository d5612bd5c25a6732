import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { getVehicleTitle } from '@domain/vehicles';
import { Banner } from '@/components/common/Banner';
import { useRecord, useReplica } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { getMemberName } from '../job.view';
import { findOverlappingJobs, formatTimeRange, type Booking } from './schedule.model';

/** Shows nothing unless the assignee has another job during `booking`. */
export function OverlapWarning(booking: Booking): ReactElement | null {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const assignee = useRecord('members', booking.assigneeId);
  const overlappingJobs = useReplica(
    useShallow((replica) => findOverlappingJobs(replica.jobs.values(), booking)),
  );
  if (overlappingJobs.length === 0) return null;

  const descriptions = overlappingJobs.map((job) =>
    joinDetails([formatTimeRange(job, format), getVehicleTitle(job.vehicle)]),
  );
  return (
    <Banner
      tone="warning"
      title={t('schedule.overlapTitle', { name: getMemberName(assignee) })}
      message={descriptions.join('\n')}
    />
  );
}
