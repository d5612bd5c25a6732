import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import { getVehicleTitle } from '@domain/vehicles';
import type { Job } from '@/backend/types';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The actions of an owner or a manager. */
export function JobMenu({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={getVehicleTitle(job.vehicle)}
        subtitle={job.client.name}
        actions={actions.filter((action) => action !== false)}
      />
    </>
  );
}
