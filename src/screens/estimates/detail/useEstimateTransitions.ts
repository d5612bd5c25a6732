import { useTranslation } from 'react-i18next';
import type { Estimate } from '@/backend/types';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Schedule } from '../../jobs/schedule/schedule.model';

export interface EstimateTransitions {
  markGiven(): Promise<void>;
  accept(schedule: Schedule): Promise<void>;
  decline(): Promise<void>;
  renew(): Promise<void>;
  deleteEstimate(): Promise<void>;
}

/** The actions on an estimate that queue, and so work offline. */
export function useEstimateTransitions({ id, jobId, clientReply }: Estimate): EstimateTransitions {
  const { t } = useTranslation(['estimates', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();

  return {
    async markGiven() {
      if (await mutate('markEstimateSent', { id })) showToast(t('given.done'));
    },

    async accept(schedule) {
      const isSaved = await mutate('acceptEstimate', { id, ...schedule });
      if (isSaved) showToast(t('accept.done'));
    },

    async decline() {
      const isConfirmed =
        clientReply?.decision === 'declined' ||
        (await confirm({
          title: t('decline.title'),
          message: t('decline.message'),
          confirmLabel: t('actions.decline'),
          isDestructive: true,
        }));
      if (isConfirmed) await mutate('declineEstimate', { id });
    },

    async renew() {
      if (await mutate('renewEstimate', { id })) showToast(t('renew.done'));
    },

    async deleteEstimate() {
      const isConfirmed = await confirm({
        title: t('delete.title'),
        message: t(jobId ? 'delete.messageWithJob' : 'delete.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      // Leaving first keeps the screen from showing its deleted state while it slides out.
      navigation.goBack();
      if (await mutate('deleteEstimate', { id })) showToast(t('delete.done'));
    },
  };
}
