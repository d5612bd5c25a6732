import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { RescheduleSheet } from './schedule/RescheduleSheet';

interface JobActionSheetProps {
  /** The sheet is closed while this is null. */
  job: Job | null;
  onClose: () => void;
}

interface JobActionsProps {
  job: Job;
  onClose: () => void;
  onReschedule: () => void;
}

function JobActions({ job, onClose, onReschedule }: JobActionsProps): ReactElement {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();
  const { id: jobId, clientId, estimateId } = job;

  async function cancelJob(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await mutate('runJobAction', { id: jobId, action: 'cancel' }))) {
      showToast(t('cancel.done'));
    }
  }

  const actions: (SheetAction | false)[] = [
    isJobOpen(job) && { icon: CalendarClock, label: t('schedule.edit'), onPress: onReschedule },
    isJobOpen(job) && {
      icon: Pencil,
      label: t('form.editTitle'),
      description: t('detail.editDescription'),
      onPress: () => navigation.navigate('JobEdit', { jobId }),
    },
    {
      icon: UserRound,
      label: t('detail.viewClient'),
      onPress: () => navigation.push('ClientDetail', { clientId }),
    },
    estimateId !== null && {
      icon: FileText,
      label: t('detail.viewEstimate'),
      onPress: () => navigation.push('EstimateDetail', { estimateId }),
    },
    isJobOpen(job) && {
      icon: Ban,
      label: t('cancel.action'),
      isDestructive: true,
      onPress: cancelJob,
    },
  ];

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={getVehicleTitle(job.vehicle)}
      subtitle={job.client.name}
      actions={actions.filter((action) => action !== false)}
    />
  );
}

/** What an owner or a manager can do with a job. */
export function JobActionSheet({ job, onClose }: JobActionSheetProps): ReactElement {
  const [rescheduledJob, setRescheduledJob] = useState<Job | null>(null);
  return (
    <>
      {job && (
        <JobActions job={job} onClose={onClose} onReschedule={() => setRescheduledJob(job)} />
      )}
      {rescheduledJob && (
        <RescheduleSheet job={rescheduledJob} onClose={() => setRescheduledJob(null)} />
      )}
    </>
  );
}
